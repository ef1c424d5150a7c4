import { api } from '@/services/api';
import { announceChange } from './changes';
import { serverSource } from './server-source';
import type { ListFilter, TileSource } from './types';

export const HAS_PHONE_PHOTOS: boolean = false;

export const tileSource = (filter: ListFilter): TileSource => serverSource(api, filter);

/** For after an edit or a pull. It never fails, and ends with a change that `isAsked`. */
export async function refreshLibrary(): Promise<void> {
    announceChange(true);
}
