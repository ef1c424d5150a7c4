export { type LibraryChange, useLibraryChange } from './changes';
export { HAS_PHONE_PHOTOS, refreshLibrary, tileSource } from './library';
export { isBackedUp, isPhoneTile, phoneUri } from './phone-tile';
export type { ListFilter, Position, ResolvedSelection, TileSource } from './types';
