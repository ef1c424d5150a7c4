export { type LibraryChange, useLibraryChange } from './changes';
export {
    forgetLibrary,
    HAS_PHONE_PHOTOS,
    phoneFileUri,
    refreshLibrary,
    tileSource,
} from './library';
export { isBackedUp, isPhoneTile, phoneUri } from './phone-tile';
export type { ListFilter, Position, ResolvedSelection, TileSource } from './types';
export { usePhonePicture } from './use-phone-picture';
