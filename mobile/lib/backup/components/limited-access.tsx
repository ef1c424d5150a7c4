import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { Row, RowGroup } from '@/components/ui/row';
import { showError } from '@/components/ui/toast';
import { chooseMorePhotos } from '@/services/camera-roll';
import { useBackup } from '../store';

export function LimitedAccess(): ReactElement | null {
    const isLimited = useBackup((view) => view.access === 'limited');
    if (!isLimited) return null;
    return (
        <RowGroup
            title="Limited access"
            footer="Gallery sees only the photos that you picked. New ones are not backed up until you pick them too, or allow full access."
        >
            <Row
                title="Pick more photos"
                tone="action"
                onPress={() => chooseMorePhotos().catch(showError)}
            />
            <Row title="Open settings" tone="action" onPress={openSettings} />
        </RowGroup>
    );
}
