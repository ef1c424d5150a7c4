import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { Row, RowGroup } from '@/components/ui/row';
import { showError } from '@/components/ui/toast';
import { WHOLE_ROLL } from '@/services/phone-types';
import type { BackupSettings } from '@/stores/db/facts';
import { backupRunner } from '../runner';
import { useBackup } from '../store';
import { useStanding } from '../use-standing';
import { backupSwitches } from './backup-switches';

/** The backup group of Settings. */
export function BackupRows(): ReactElement {
    const navigation = useNavigation();
    const settings = useBackup((view) => view.settings);
    const { text, icon, tint } = useStanding();
    const { albumIds } = settings;

    function change(next: BackupSettings): void {
        const hasNothingToSend = next.enabled && albumIds.length === 0;
        if (hasNothingToSend) navigation.navigate('BackupSetup');
        else backupRunner()?.save(next).catch(showError);
    }

    return (
        <RowGroup title="Backup">
            <Row
                title="Backup Status"
                subtitle={text}
                icon={icon}
                tint={tint}
                hasChevron
                onPress={() => navigation.navigate('BackupStatus')}
            />
            <Row
                title="Albums to back up"
                value={albumIds.includes(WHOLE_ROLL) ? 'All' : `${albumIds.length || 'None'}`}
                icon={Images}
                tint="purple"
                hasChevron
                onPress={() => navigation.navigate('BackupSetup')}
            />
            {backupSwitches(settings, change)}
        </RowGroup>
    );
}
