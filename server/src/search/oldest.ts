import { type Reading, SEARCH_LIMIT, type SearchResult } from '@gallery/api';
import type { Database } from '../platform/database';
import { countDays, listTiles } from '../timeline/queries';

/** The far end of a dated list, oldest first. */
export async function listOldest(
    db: Database,
    userId: string,
    reading: Reading
): Promise<SearchResult> {
    const { filter } = reading;
    const { days, counts } = await countDays(db, userId, filter);
    let [first, held] = [days.length, 0];
    while (first > 0 && held < SEARCH_LIMIT) held += counts[--first] as number;
    const offset = Math.max(0, held - SEARCH_LIMIT);
    const page = { filter, day: days[first], offset, limit: SEARCH_LIMIT };
    const tiles = await listTiles(db, userId, page);
    return {
        assets: tiles.reverse().map((tile) => ({ ...tile, why: 'filters' })),
        reading,
        isDated: false,
        total: tiles.length,
        nextOffset: null,
        isLimited: first > 0 || offset > 0,
        hasCloser: false,
        droppable: [],
        isWordsOnly: false,
    };
}
