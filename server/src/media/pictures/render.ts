import { thumbnailSize } from './geometry';
import { fromRaster, type Raster, toRaster } from './raster';

/** Upright, in sRGB, and free of metadata. */
export interface Pictures {
    preview: Buffer;
    thumbnail: Buffer;
    /** The mean, 0xRRGGBB. */
    color: number;
}

/** Enough pixels for a mean. It is a prime, so that they do not all lie in a few columns. */
const SAMPLE_STRIDE = 61;

/** Red, green and blue of the pixels that show, and how far their brightness spreads. */
export function toneOf({ data, channels }: Raster): { mean: number[]; spread: number } {
    let [red, green, blue, squares, total] = [0, 0, 0, 0, 0];
    for (let at = 0; at < data.length; at += channels * SAMPLE_STRIDE) {
        const weight = channels === 4 ? data.readUInt8(at + 3) : 1;
        red += weight * data.readUInt8(at);
        green += weight * data.readUInt8(at + 1);
        blue += weight * data.readUInt8(at + 2);
        squares += weight * data.readUInt8(at + 1) ** 2;
        total += weight;
    }
    total ||= 1;
    return {
        mean: [red, green, blue].map((sum) => Math.round(sum / total)),
        spread: Math.sqrt(Math.max(0, squares / total - (green / total) ** 2)),
    };
}

/** Transparency shows white, unless what is drawn is so light that it would vanish there. */
export async function opaque(raster: Raster): Promise<Raster> {
    if (raster.channels < 4) return raster;
    const { mean, spread } = toneOf(raster);
    const isLight = spread < 16 && mean.every((level) => level > 230);
    return toRaster(fromRaster(raster).flatten({ background: isLight ? '#444' : '#fff' }));
}

/** Optimised Huffman tables would more than double the time, to save a few percent. */
export const toJpeg = (raster: Raster): Promise<Buffer> =>
    fromRaster(raster).jpeg({ quality: 80, optimiseCoding: false }).toBuffer();

export async function render(decoded: Raster): Promise<Pictures> {
    const raster = await opaque(decoded);
    const { width, height } = thumbnailSize(raster);
    return {
        preview: await toJpeg(raster),
        thumbnail: await fromRaster(raster)
            .resize(width, height)
            .webp({ quality: 70, effort: 1 })
            .toBuffer(),
        color: Buffer.from(toneOf(raster).mean).readUIntBE(0, 3),
    };
}
