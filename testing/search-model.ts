import { join } from 'node:path';
import { SMALL } from '../server/src/models/catalogue';
import { downloadModel } from '../server/src/models/download';
import { MODELS_DIR, type Settings } from './environment';

/** The settings of a server that searches with `small`. Call `ensureSmallModel` first. */
export const SMALL_SEARCH: Settings = { GALLERY_SEARCH_MODEL: SMALL.name };

/** Downloads 180 MB into the tests' models folder, the first time. */
export const ensureSmallModel = (): Promise<void> =>
    downloadModel(SMALL, join(MODELS_DIR, SMALL.name));
