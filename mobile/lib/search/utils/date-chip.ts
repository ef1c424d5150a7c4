import type { Chip } from '@gallery/api';
import { periodName } from '@/components/media/model/labels';

export interface Ends {
    from?: string;
    to?: string;
}

/** The ends of a chip that is one stretch of days. */
export function endsOf(chip?: Chip): Ends {
    const [range, another] = chip?.type === 'date' ? chip.ranges : [];
    return range && !another && !('yearly' in range) ? range : {};
}

/** The first or last day of `2019`, `2019-03` or `2019-03-05`. */
export function edgeOf(period: string, end: keyof Ends): string {
    if (end === 'from' || period.length > 7) return `${period}-01-01`.slice(0, 10);
    const [year = 0, month = 12] = period.split('-').map(Number);
    return new Date(Date.UTC(year, month, 0)).toISOString().slice(0, 10);
}

/** Ends that were chosen the wrong way round are swapped. */
export function dateChip(ends: Ends): Chip {
    const { from, to } =
        ends.from && ends.to && ends.from > ends.to ? { from: ends.to, to: ends.from } : ends;
    const names = [...new Set([from, to])].flatMap((day) => (day ? periodName(day) : []));
    const label = `${from ? (to ? '' : 'Since ') : 'Until '}${names.join(' – ')}`;
    return { type: 'date', label, ranges: [{ from, to }], negated: false };
}
