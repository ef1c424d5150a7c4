import type { Selection } from './assets/filter';
import { MAX_IDS } from './fields';

export const inBatches = <Item>(items: Item[], size: number): Item[][] =>
    Array.from({ length: Math.ceil(items.length / size) }, (_, at) =>
        items.slice(at * size, (at + 1) * size)
    );

/** One selection for each call that these ids take. */
export const selectionsOf = (ids: string[]): Selection[] =>
    inBatches(ids, MAX_IDS).map((batch) => ({ ids: batch }));
