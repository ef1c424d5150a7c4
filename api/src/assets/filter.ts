import { z } from 'zod';
import { conflict } from '../errors';
import { day, id, ids, userText } from '../fields';
import { dayTextToNumber } from '../wall-clock';

/** `located` has a position. */
export const assetKind = z.enum(['image', 'video', 'favorite', 'screenshot', 'live', 'located']);
export type AssetKind = z.infer<typeof assetKind>;

/** Matches when every part that is given matches, spelled as the library spells it. */
export const place = z.object({
    city: userText(200).optional(),
    region: userText(200).optional(),
    country: userText(200).optional(),
});
export type Place = z.infer<typeof place>;

/** Both ends are included; a missing end is open. */
const dayRange = z.object({ from: day.optional(), to: day.optional() });

/** The same days of every year, such as 03-05 to 03-05. It wraps the new year when `to < from`. */
const monthDay = z.string().regex(/^(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/);
const yearlyRange = z.object({ yearly: z.literal(true), from: monthDay, to: monthDay });

export const dateRange = z.union([yearlyRange, dayRange.strict()]);
export type DateRange = z.infer<typeof dateRange>;

/** The test of whether a day, such as 20240305, lies in any of the ranges. */
export function duringAny(ranges: DateRange[] = []): (day: number) => boolean {
    const spans = ranges.map((range) => ({
        isYearly: 'yearly' in range,
        from: dayTextToNumber(range.from ?? '0000-01-01'),
        to: dayTextToNumber(range.to ?? '9999-12-31'),
    }));
    return (day) =>
        spans.some(({ isYearly, from, to }) => {
            const value = isYearly ? day % 10_000 : day;
            return isYearly && from > to
                ? value >= from || value <= to
                : value >= from && value <= to;
        });
}

/** It crosses the date line when `west > east`. */
export const bounds = z.object({
    west: z.number(),
    south: z.number(),
    east: z.number(),
    north: z.number(),
});
export type Bounds = z.infer<typeof bounds>;

const few = <Item extends z.ZodType>(item: Item) => z.array(item).max(100).optional();

/** Names any list of assets in the app. Every field that is given must hold. */
export const assetFilter = z.object({
    /**
     * `own` is the caller's library, `all` adds what is shared with them, and `trash` is their
     * trash. The default is `own`, or `all` inside an album or a space.
     */
    scope: z.enum(['own', 'all', 'trash']).optional(),
    albumId: id.optional(),
    spaceId: id.optional(),
    /** One person of each inner list: `[[anna, ben], [cleo]]` is (Anna or Ben) and Cleo. */
    people: few(z.array(id).min(1).max(100)),
    withoutPeople: few(id),
    /** Any of these. */
    places: few(place),
    withoutPlaces: few(place),
    /** Any of these. */
    dates: few(dateRange),
    withoutDates: few(dateRange),
    /** All of these. */
    kinds: few(assetKind),
    /** One kind of each inner list: `[['video', 'screenshot']]` is videos or screenshots. */
    eitherKinds: few(z.array(assetKind).min(1).max(100)),
    withoutKinds: few(assetKind),
    bounds: bounds.optional(),
});
export type AssetFilter = z.infer<typeof assetFilter>;

/** A run of assets within one day of a dated list, counted from the day's newest. */
const daySpan = z.object({
    day,
    offset: z.int().min(0).default(0),
    count: z.int().min(1).optional(),
    /** How many the day held when it was chosen. If that has changed, the call is refused. */
    dayTotal: z.int().optional(),
});

/**
 * Assets to act on: those in `ids`, plus the `spans` of the list that `filter` names, less `except`.
 * Spans let whole days and months be chosen without loading them.
 */
export const selection = z.object({
    ids: ids.default([]),
    filter: assetFilter.default({}),
    spans: z.array(daySpan).max(30_000).default([]),
    except: ids.default([]),
});
/** In a day that has changed, the same offsets name other photos than those that were chosen. */
export function assertDayUnchanged({ dayTotal }: { dayTotal?: number }, total: number): void {
    if (dayTotal === undefined || dayTotal === total) return;
    throw conflict('Some of these days have just changed. Check the selection, and try again');
}

export type Selection = z.input<typeof selection>;
export type ParsedSelection = z.output<typeof selection>;
