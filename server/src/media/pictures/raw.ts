import sharp from 'sharp';
import { Undrawable } from '../limits';
import type { RawPreviews } from '../metadata/raw-previews';
import type { Size, Sizing } from './geometry';
import type { Decoded } from './raster';
import { decodeStill } from './still';

const pixelsIn = (file: Buffer): Promise<number> =>
    sharp(file, { failOn: 'none' })
        .metadata()
        .then(
            ({ width, height }) => width * height,
            () => 0
        );

/** The sensor's size, if the preview is a smaller picture of the same shape. */
function fullSize(shown: Size, sensor: Size | undefined): Size {
    if (!sensor) return shown;
    const shapes = [sensor, { width: sensor.height, height: sensor.width }];
    const isSameShape = ({ width, height }: Size): boolean =>
        width > shown.width * 1.05 &&
        Math.abs((width * shown.height) / (height * shown.width) - 1) < 0.03;
    return shapes.find(isSameShape) ?? shown;
}

/** Draws the largest of the pictures that the camera left in the file. */
async function decodePreview(
    { previews, orientation, sensor }: RawPreviews,
    sizeFor: Sizing
): Promise<Decoded> {
    const sized = await Promise.all(
        previews.map(async (file) => ({ file, pixels: await pixelsIn(file) }))
    );
    for (const { file } of sized.sort((a, b) => b.pixels - a.pixels)) {
        const decoded = await decodeStill(file, sizeFor, { orientation }).catch(() => undefined);
        if (decoded) return { ...decoded, size: fullSize(decoded.size, sensor) };
    }
    throw new Undrawable('The RAW file holds no preview that can be drawn');
}

/** What the first bytes say is not enough: RAW files pass for TIFF, and TIFF files for Sony's RAW. */
export function decodeRaw(
    file: Buffer,
    mimeType: string,
    raw: RawPreviews,
    sizeFor: Sizing
): Promise<Decoded> {
    if (raw.hasSensorData || !/tiff|arw/.test(mimeType)) return decodePreview(raw, sizeFor);
    return decodeStill(file, sizeFor, { hasSpareChannel: raw.hasSpareChannel }).catch((error) =>
        decodePreview(raw, sizeFor).catch(() => Promise.reject(error))
    );
}
