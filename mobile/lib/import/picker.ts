/** Opens the browser's file picker. A phone's photos come in through backup instead. */
export const pickPhotos: (() => void) | undefined = undefined;
