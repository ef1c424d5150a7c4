import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/notice';
import { pickPhotos } from '@/lib/import/picker';
import type { TimelineView } from '../views';

export function EmptyTimeline({ view }: { view: TimelineView }): ReactElement {
    const navigation = useNavigation();
    const backUp = { label: 'Turn on backup', onPress: () => navigation.navigate('BackupSetup') };
    const add = pickPhotos && { label: 'Add photos', onPress: pickPhotos };
    const isWhole = view.name === undefined;
    return (
        <Notice
            icon={view.icon}
            message={view.empty}
            action={isWhole ? (add ?? backUp) : undefined}
        />
    );
}
