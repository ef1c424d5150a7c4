import { type DateRange, dayTextToNumber, type Offer } from '@gallery/api';
import type { Database } from '../platform/database';
import { dateAt } from './dates';
import type { Calendar } from './dates/calendar';
import { tokenize } from './grammar/tokens';
import { type DayCount, type Library, totalOf } from './library';

/** The days that hold anything, by year, newest year first. A day may come twice: own and shared. */
export type Years = Map<string, DayCount[]>;

const kept = new WeakMap<Library, Years>();

export async function yearsOf(db: Database, userId: string, library: Library): Promise<Years> {
    const known = kept.get(library);
    if (known) return known;
    const own = await db.scan
        .selectFrom('dayCounts')
        .select(['day', 'total'])
        .where('ownerId', '=', userId)
        .where('total', '>', 0)
        .execute();
    const years: Years = new Map();
    for (const each of [...own, ...library.sharedDays].sort((a, b) => b.day - a.day)) {
        const year = String(Math.floor(each.day / 10_000));
        if (!years.get(year)?.push(each)) years.set(year, [each]);
    }
    kept.set(library, years);
    return years;
}

/** The ranges of one date do not overlap, so their totals add up. */
function totalDuring(range: DateRange, years: Years): number {
    const from = dayTextToNumber(range.from ?? '0');
    const to = dayTextToNumber(range.to ?? '9999-12-31');
    const sinceStart = (day: number): number => (day - from + 10_000) % 10_000;
    const isYearly = 'yearly' in range;
    const holds = ({ day }: DayCount): boolean =>
        isYearly ? sinceStart(day) <= sinceStart(to) : day >= from && day <= to;
    const totals = [...years]
        .filter(
            ([year]) => isYearly || (Number(`${year}1231`) >= from && Number(`${year}0101`) <= to)
        )
        .map(([, days]) => ({ total: totalOf(days.filter(holds)) }));
    return totalOf(totals);
}

/** The date that these words name, if the library holds anything of it. */
export function dateOffer(words: string, years: Years, calendar: Calendar): Offer | undefined {
    const chip = dateAt(tokenize(words), 0, calendar)?.chip;
    if (chip?.type !== 'date') return undefined;
    const count = chip.ranges.reduce((sum, range) => sum + totalDuring(range, years), 0);
    return count > 0 ? { chip, count } : undefined;
}
