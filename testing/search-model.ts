import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { SMALL } from '../server/src/models/catalogue';
import { downloadModel } from '../server/src/models/download';
import type { Account } from './accounts';
import { MODELS_DIR, type Settings } from './environment';

/** The settings of a server that searches with `small`. Call `ensureSmallModel` first. */
export const SMALL_SEARCH: Settings = { GALLERY_SEARCH_MODEL: SMALL.name };

/** Downloads 180 MB into the tests' models folder, the first time. */
export const ensureSmallModel = (): Promise<void> =>
    downloadModel(SMALL, join(MODELS_DIR, SMALL.name));

/** A search waits only seconds for the model and the index, and a busy machine may need longer. */
export async function searchReady({ api }: Account): Promise<void> {
    while ((await api.search.status()).state !== 'ready') await sleep(50);
}
