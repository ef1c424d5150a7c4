import { DAY_MS, type DateRange, dayStartMs, dayText, MONTHS } from '@gallery/api';
import type { Doubt } from '../grammar/meaning';

export interface Calendar {
    today: string;
    /** Whether summer comes in December where most of the library was taken. */
    isSouthern: boolean;
}

/** Both days are included. */
export interface Span {
    from: string;
    to: string;
}

/** Something that comes round each year: a month, a season, a holiday, a birthday. */
export interface Occasion {
    name: string;
    /** Its days in the year in which it begins. Nothing for 29 February in a common year. */
    spanIn(year: number): Span | undefined;
    /** For one that runs into a new year: which year's number names it, where that is clear. */
    namedBy?: 'start' | 'end';
    /** Whether its date changes from year to year, as Easter's does. */
    moves?: boolean;
    doubt?: Doubt;
}

export interface Period {
    label: string;
    ranges: DateRange[];
    /** What it is an occurrence of, so that "christmas 2021 and 2022" can borrow it. */
    occasion?: Occasion;
    /** Whether it is the occasion in every year. */
    recurs?: boolean;
    doubt?: Doubt;
}

export const yearOf = (day: string): number => Number(day.slice(0, 4));
export const monthOf = (day: string): number => Number(day.slice(5, 7));
export const dateOf = (day: string): number => Number(day.slice(8));

/** Monday is 0. */
export const weekdayOf = (day: string): number => (new Date(day).getUTCDay() + 6) % 7;

const [EARLIEST, LATEST] = [Date.UTC(1000, 0, 1), Date.UTC(9999, 11, 31)];
const dayAtMs = (ms: number): string => dayText(Math.min(Math.max(ms, EARLIEST), LATEST));

/** Months and days past their end carry over, and day 0 is the last of the month before. */
export const dayAt = (year: number, month: number, date: number): string =>
    dayAtMs(Date.UTC(year, month - 1, date));

export const daysAfter = (day: string, count: number): string =>
    dayAtMs(dayStartMs(day) + count * DAY_MS);

export const lengthOf = ({ from, to }: Span): number =>
    (dayStartMs(to) - dayStartMs(from)) / DAY_MS + 1;

export const daysFrom = (from: string, count: number): Span => ({
    from,
    to: daysAfter(from, count - 1),
});

export const monthsFrom = (year: number, month: number, count: number): Span => ({
    from: dayAt(year, month, 1),
    to: dayAt(year, month + count, 0),
});

/** Nothing for a day that the calendar lacks. */
export function oneDay(year: number, month: number, date: number): Span | undefined {
    const day = dayAt(year, month, date);
    return monthOf(day) === month && dateOf(day) === date ? daysFrom(day, 1) : undefined;
}

const monthLabel = (day: string): string => `${MONTHS[monthOf(day) - 1]} ${yearOf(day)}`;

export const dayLabel = (day: string): string => `${dateOf(day)} ${monthLabel(day)}`;

/** In the largest unit that fits it exactly: `2019`, `March 2021`, `5 – 7 March 2021`. */
export function spanLabel({ from, to }: Span): string {
    const isWholeMonths = dateOf(from) === 1 && dateOf(daysAfter(to, 1)) === 1;
    const isWholeYears = isWholeMonths && monthOf(from) === 1 && monthOf(to) === 12;
    const label = isWholeYears ? (day: string) => day.slice(0, 4) : undefined;
    const [first = '', last] = [from, to].map(label ?? (isWholeMonths ? monthLabel : dayLabel));
    if (first === last) return first;
    if (yearOf(from) !== yearOf(to)) return `${first} – ${last}`;
    const shared = monthOf(from) === monthOf(to) ? / \D+ \d+$/ : / \d+$/;
    return `${first.replace(shared, '')} – ${last}`;
}

export const periodOf = (span: Span, label = spanLabel(span)): Period => ({
    label,
    ranges: [span],
});

/** From its first day to its last. Nothing if it is open or comes round each year. */
export function extentOf({ ranges, recurs }: Period): Span | undefined {
    const days = ranges.flatMap(({ from, to }) => [from ?? '', to ?? '']).sort();
    const [from, to] = [days[0], days.at(-1)];
    return from && to && !recurs ? { from, to } : undefined;
}

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
