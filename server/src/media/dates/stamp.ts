import { DAY_MS } from '@gallery/api';

/**
 * A time as some source recorded it. `local` is a wall clock (see `wall-clock.ts`), and `utc` is a
 * moment whose wall clock is not known. The offset is in minutes east of UTC.
 */
export type Stamp = { local: number; offset?: number } | { utc: number };

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

export const msOf = (stamp: Stamp): number => ('utc' in stamp ? stamp.utc : stamp.local);

/** Year, month, day, hour, minute and second, or undefined when no calendar has them. */
export function calendarMs(parts: number[]): number | undefined {
    const [year = 0, month = 1, day = 1, hour = 0, minute = 0, second = 0] = parts;
    const ms = Date.UTC(year, month - 1, day, hour, minute, second);
    const date = new Date(ms);
    const isReal =
        date.getUTCFullYear() === year &&
        date.getUTCMonth() === month - 1 &&
        date.getUTCDate() === day &&
        minute < 60 &&
        second < 60;
    return isReal ? ms : undefined;
}

/** `Z`, `+01:00` or `-0430`, in minutes. */
export function parseOffset(text: string | undefined): number | undefined {
    if (text === 'Z') return 0;
    const [, sign, hours, minutes] = text?.match(/^([+-])(\d\d):?([0-5]\d)$/) ?? [];
    const size = Number(hours) * 60 + Number(minutes);
    if (!(size <= 18 * 60)) return undefined;
    return sign === '-' && size > 0 ? -size : size;
}

export const offsetText = (minutes: number): string =>
    (minutes < 0 ? '-' : '+') + new Date(Math.abs(minutes) * MINUTE_MS).toISOString().slice(11, 16);

const DATE = /^(\d{4})[:/.-](\d\d?)[:/.-](\d\d?)/;
const TIME = /^(?:[ T]+(\d\d?):(\d\d?)(?::(\d\d?))?(\.\d+)?)?\s*(Z|[+-]\d\d:?\d\d)?(?:\s|$)/;

/** Reads EXIF's `2019:03:21 11:04:22` and ISO 8601, with or without a fraction and an offset. */
export function parseClock(text: string): { local: number; offset?: number } | undefined {
    const date = text.trim().match(DATE);
    const time = date && text.trim().slice(date[0].length).match(TIME);
    if (!date || !time) return undefined;
    const ms = calendarMs([...date.slice(1), ...time.slice(1, 4)].map((part) => Number(part ?? 0)));
    if (ms === undefined) return undefined;
    // The fraction keeps the frames of a burst in order.
    const fraction = Number((time[4] ?? '.').slice(1).padEnd(3, '0').slice(0, 3));
    return { local: ms + fraction, offset: parseOffset(time[5]) };
}

const FIRST_PHOTOGRAPH = Date.UTC(1826, 0, 1);

/** What a count of zero means to Unix and to QuickTime. A zone may have shifted it. */
const EPOCHS = [0, Date.UTC(1904, 0, 1)];

/** No wall clock on Earth is further than this from UTC. */
export const WIDEST_OFFSET_MS = 14 * HOUR_MS;

/** False for a date that is zeroed, impossible, or later than `now` in every zone. */
export function isBelievable(stamp: Stamp, now: number): boolean {
    const ms = msOf(stamp);
    return (
        ms >= FIRST_PHOTOGRAPH &&
        ms <= now + DAY_MS &&
        EPOCHS.every((epoch) => Math.abs(ms - epoch) > WIDEST_OFFSET_MS)
    );
}
