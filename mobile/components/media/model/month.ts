import { DAY_MS, dayStartMs, dayText } from '@gallery/api';
import { range } from './numbers';

/** Always six weeks, so that a calendar keeps its height. `firstWeekday` is 0 for Sunday. */
export function weeksOf(month: string, firstWeekday: number): string[][] {
    const first = dayStartMs(`${month}-01`);
    const start = first - ((new Date(first).getUTCDay() + 7 - firstWeekday) % 7) * DAY_MS;
    return range(0, 6).map((week) =>
        range(0, 7).map((day) => dayText(start + (week * 7 + day) * DAY_MS))
    );
}

/**
 * The month that lies `months` later or earlier. Given `days`, newest first, it goes on to a month
 * that has one of them, stops at the last such month, and from there gives nothing.
 */
export function monthAfter(month: string, months: number, days?: string[]): string | undefined {
    const date = new Date(dayStartMs(`${month}-01`));
    const next = dayText(date.setUTCMonth(date.getUTCMonth() + months)).slice(0, 7);
    if (!days) return /^[1-9]\d{3}-/.test(next) ? next : undefined;
    const reached =
        months < 0
            ? (days.find((day) => day < `${next}~`) ?? days.at(-1))
            : (days.findLast((day) => day >= next) ?? days[0]);
    const found = reached?.slice(0, 7) ?? month;
    return (months < 0 ? found < month : found > month) ? found : undefined;
}
