import { type AssetFilter, dayNumberToText, newestFirst } from '@gallery/api';
import { type ListReader, lastDay, type Stretch, storedList } from '../timeline/queries';
import { maskOf } from './mirror/mask';
import { catchesUp } from './mirror/mirror';
import type { Shelf } from './mirror/shelf';
import type { Searcher } from './rank';

/** How long a dated list waits for the mirror, which after a start reads the whole library. */
export const FILTER_PATIENCE_MS = 50;

interface Day {
    /** The day's number in the shelf. */
    number: number;
    day: number;
    count: number;
}

/** Newest first. */
function daysOf({ days, dayOfSlot }: Shelf, mask: Uint8Array): Day[] {
    const numbers = dayOfSlot.values;
    const counts = new Int32Array(days.values.length);
    const end = Math.min(mask.length, numbers.length);
    for (let slot = 1; slot < end; slot++) {
        (counts[numbers[slot] as number] as number) += mask[slot] as number;
    }
    return days.values
        .map((day = 0, number) => ({ number, day, count: counts[number] as number }))
        .filter(({ count }) => count > 0)
        .sort((a, b) => b.day - a.day);
}

/** Only the days that the stretch touches are put in order. */
function idsOfStretch(shelf: Shelf, mask: Uint8Array, stretch: Stretch): string[] {
    const slotsOfDay: (number[] | undefined)[] = Array(shelf.days.values.length).fill(undefined);
    const touched: number[][] = [];
    const last = lastDay(stretch);
    let [skipped, taken] = [stretch.offset, 0];
    for (const { number, day, count } of daysOf(shelf, mask)) {
        if (day > last) continue;
        if (taken === 0 && count <= skipped) skipped -= count;
        else if (taken < skipped + stretch.limit) {
            taken += count;
            slotsOfDay[number] = [];
            touched.push(slotsOfDay[number]);
        }
    }
    const numbers = shelf.dayOfSlot.values;
    for (let slot = 1; slot < mask.length; slot++) {
        const slots = slotsOfDay[numbers[slot] as number];
        if (slots && mask[slot]) slots.push(slot);
    }
    const timed = (slot: number) => ({
        id: shelf.idAt(slot),
        takenAtMs: shelf.timeOfSlot.get(slot),
    });
    return touched
        .flatMap((slots) => slots.map(timed).sort(newestFirst))
        .slice(skipped, skipped + stretch.limit)
        .map(({ id }) => id);
}

/** The same list as `storedList` gives, for a filter of chips over all that the user is shown. */
export async function mirroredList(
    { mirror, readTiles }: Searcher,
    userId: string,
    filter: AssetFilter
): Promise<ListReader> {
    const mask = await maskOf(mirror, userId, filter);
    return {
        async days() {
            const days = daysOf(mirror.shelf, mask);
            return {
                days: days.map(({ day }) => dayNumberToText(day)),
                counts: days.map(({ count }) => count),
            };
        },
        tiles: async (stretch) =>
            (await readTiles(userId, idsOfStretch(mirror.shelf, mask, stretch))).sort(newestFirst),
    };
}

/** No index serves "own or shared", so those lists come from the mirror once it is filled. */
export async function openList(
    searcher: Searcher,
    userId: string,
    filter: AssetFilter
): Promise<ListReader> {
    const { scope, albumId, spaceId, bounds } = filter;
    const isOfChips = scope === 'all' && !albumId && !spaceId && !bounds;
    return isOfChips && (await catchesUp(searcher.mirror, undefined, FILTER_PATIENCE_MS))
        ? mirroredList(searcher, userId, filter)
        : storedList(searcher.db, userId, filter);
}
