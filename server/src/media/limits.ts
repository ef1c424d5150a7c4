/** Above the 200 MP that the largest phone cameras make. */
export const MAX_PIXELS = 260e6;

/** A still is read whole. The largest RAW and TIFF files of cameras are well below this. */
export const MAX_STILL_BYTES = 1e9;

/** A fault of the file itself, so trying again is no use. The message is shown to the user. */
export class Undrawable extends Error {}

export function assertDrawableSize({ width, height }: { width: number; height: number }): void {
    if (width * height <= MAX_PIXELS) return;
    throw new Undrawable(
        `The picture has ${Math.round((width * height) / 1e6)} megapixels, and the limit is ${MAX_PIXELS / 1e6}`
    );
}
