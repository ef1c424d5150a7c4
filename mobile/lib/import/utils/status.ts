import type { ImportReport } from '@gallery/api/importing';
import { counted, formatNumber } from '@/utils/format';

/** The files that did not go in and that the user may want to hear about. */
export const missedCount = ({ failed, foreign, deleted }: ImportReport): number =>
    failed.length + foreign.length + deleted.length;

/** `2 not added · 14 already here` */
export function asides(report: ImportReport): string[] {
    const { held, trashed, albums } = report;
    const missed = missedCount(report);
    return [
        missed > 0 && `${formatNumber(missed)} not added`,
        held > 0 && `${formatNumber(held)} already here`,
        albums > 0 && counted(albums, 'album'),
        trashed > 0 && `${formatNumber(trashed)} left in the export's trash`,
    ].filter((part) => part !== false);
}

export function outcome({ added, totalFiles, stoppedBy }: ImportReport): string {
    if (stoppedBy)
        return `${stoppedBy}. Added ${formatNumber(added)} of ${formatNumber(totalFiles)}`;
    return added > 0 ? `Added ${counted(added, 'item')}` : 'Nothing new to add';
}
