export interface Size {
    width: number;
    height: number;
}

export interface Area extends Size {
    left: number;
    top: number;
}

/** What makes a picture upright: first a mirroring from left to right, then clockwise turns. */
export interface Turn {
    isMirrored: boolean;
    quarters: number;
}

export const UPRIGHT: Turn = { isMirrored: false, quarters: 0 };

export const turned = ({ isMirrored, quarters }: Turn, more: number): Turn => ({
    isMirrored,
    quarters: (((quarters + more) % 4) + 4) % 4,
});

/** The turn, followed by a mirroring from left to right. */
export const mirrored = ({ isMirrored, quarters }: Turn): Turn =>
    turned({ isMirrored: !isMirrored, quarters: 0 }, -quarters);

export const exifTurn = (orientation = 1): Turn => ({
    isMirrored: [2, 4, 5, 7].includes(orientation),
    quarters: [0, 0, 2, 2, 3, 1, 1, 3][orientation - 1] ?? 0,
});

export const sizeAfter = ({ quarters }: Turn, { width, height }: Size): Size =>
    quarters % 2 === 0 ? { width, height } : { width: height, height: width };

export const scaled = ({ width, height }: Size, scale: number): Size => ({
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
});

/** The size to decode a picture to. */
export type Sizing = (full: Size) => Size;

/** A third of a 12 MP photo, which fills a phone's screen. */
const PREVIEW = { long: 1344, short: 1008 };
const LARGEST_PREVIEW = { long: 1920, longest: 8192, pixels: 6e6 };

/** A panorama or a long screenshot keeps a useful short edge. Nothing is enlarged. */
export function previewSize(size: Size): Size {
    const long = Math.max(size.width, size.height);
    const short = Math.min(size.width, size.height);
    const wanted = Math.max(
        PREVIEW.long / long,
        PREVIEW.short / short,
        Math.min(1 / 3, LARGEST_PREVIEW.long / long)
    );
    const allowed = Math.min(
        LARGEST_PREVIEW.longest / long,
        Math.sqrt(LARGEST_PREVIEW.pixels / (long * short))
    );
    const scale = Math.min(1, wanted, allowed);
    // Rounded down, or a side that three does not divide would lose the quicker decoding.
    const side = (length: number): number => Math.max(1, Math.floor(length * scale + 1e-6));
    return { width: side(size.width), height: side(size.height) };
}

/** For zooming into a photo whose original the client cannot draw: a 12 MP photo at full size. */
export const detailSize = (size: Size): Size =>
    scaled(
        size,
        Math.min(
            1,
            Math.sqrt(13e6 / (size.width * size.height)),
            16_000 / size.width,
            16_000 / size.height
        )
    );

const THUMBNAIL_SHORT_EDGE = 360;
const WIDEST_THUMBNAIL = 2.5;

/** Of a panorama, only the middle: a tile would show no more. */
export function thumbnailSize(size: Size): Size {
    const short = Math.min(size.width, size.height);
    const kept = {
        width: Math.min(size.width, short * WIDEST_THUMBNAIL),
        height: Math.min(size.height, short * WIDEST_THUMBNAIL),
    };
    return scaled(kept, Math.min(1, THUMBNAIL_SHORT_EDGE / short));
}
