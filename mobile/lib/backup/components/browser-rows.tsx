import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { Row, RowGroup } from '@/components/ui/row';

export function BackupRows(): ReactElement {
    const navigation = useNavigation();
    return (
        <RowGroup title="Backup">
            <Row
                title="Backup Status"
                subtitle="Needs the phone app"
                icon={CloudUpload}
                tint="blue"
                hasChevron
                onPress={() => navigation.navigate('BackupStatus')}
            />
        </RowGroup>
    );
}
