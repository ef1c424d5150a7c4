import type { Tile } from '@gallery/api';

const PREFIX = 'phone:';

/** Set in a phone tile's `flags` once the server holds the photo. It lies above every `TileFlag`. */
export const BACKED_UP_FLAG = 1 << 16;

export const phoneTileId = (deviceAssetId: string): string => PREFIX + deviceAssetId;

/** A photo of this phone that the server does not list. No call of the API takes its id. */
export const isPhoneTile = (id: string): boolean => id.startsWith(PREFIX);

/** The media library's id, `ph://…` or `content://…`, which expo-image and expo-video open. */
export const phoneUri = (id: string): string => id.slice(PREFIX.length);

/** Whether the tile shows the cloud or the phone. */
export const isBackedUp = ({ id, flags }: Pick<Tile, 'id' | 'flags'>): boolean =>
    !isPhoneTile(id) || (flags & BACKED_UP_FLAG) !== 0;
