import { dayText, MONTHS } from '@gallery/api';

const NOT_A_MONTH = /^(\d+|st|nd|rd|th|of|the|(mon|tue|wed|thu|fri|sat|sun)[a-z]*)$/;

const padded = (part: number): string => String(part).padStart(2, '0');

function periodOf(year: number, month?: number, day?: number): string | undefined {
    if (year < 1000 || year > 9999) return undefined;
    if (month === undefined) return String(year);
    if (month < 1 || month > 12 || (day ?? 1) > 31) return undefined;
    const period = `${year}-${padded(month)}${day === undefined ? '' : `-${padded(day)}`}`;
    return dayText(Date.UTC(year, month - 1, day ?? 1)).startsWith(period) ? period : undefined;
}

/** Whether this device writes 31 December with the month first. */
export const isMonthFirst = new Date(2000, 11, 31).toLocaleDateString().startsWith('12');

export interface DateHabits {
    today: string;
    /** Decides `3/5/2024`. A number above 12 is the day in any case. */
    isMonthFirst: boolean;
}

/**
 * Reads a year, a month or a day, as in `2019`, `mar 2019`, `5th of March`, `5/3/2019` or
 * `2019-03-05`. Without a year it is the latest that has passed.
 */
export function readTypedDate(text: string, habits: DateHabits): string | undefined {
    const { today } = habits;
    const tokens = text.toLowerCase().match(/\d+|\p{L}+/gu) ?? [];
    const words = tokens.filter((token) => !NOT_A_MONTH.test(token));
    const digits = tokens.filter((token) => /^\d+$/.test(token));
    const [word] = words;
    const named = MONTHS.findIndex((name) => word && name.toLowerCase().startsWith(word)) + 1;
    if (words.length > 1 || (word && (word.length < 3 || named === 0))) return undefined;

    const thisYear = Number(today.slice(0, 4));
    const yearAt = digits.findIndex((token) => token.length === 4);
    const parts = digits.filter((_, at) => at !== yearAt).map(Number);
    let year = yearAt < 0 ? undefined : Number(digits[yearAt]);
    if (year === undefined && parts.length === (named ? 2 : 3)) {
        const short = parts.pop() as number;
        if (short > 99) return undefined;
        year = thisYear - ((thisYear - short) % 100);
    }
    if (named) parts.unshift(named);
    else if (yearAt !== 0 && parts.length === 2) {
        const [first = 0, second = 0] = parts;
        if (first > 12 || (second <= 12 && !habits.isMonthFirst)) parts.reverse();
    }
    if (parts.length > 2 || (year === undefined && !named && parts.length < 2)) return undefined;
    if (year !== undefined) return periodOf(year, parts[0], parts[1]);
    // Eight years reach back to a 29 February.
    for (let back = 0; back <= 8; back++) {
        const period = periodOf(thisYear - back, parts[0], parts[1]);
        if (period && period <= today) return period;
    }
    return undefined;
}
