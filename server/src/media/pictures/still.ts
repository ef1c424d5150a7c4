import sharp from 'sharp';
import { assertDrawableSize } from '../limits';
import { exifTurn, type Size, type Sizing, sizeAfter } from './geometry';
import { type Decoded, isRgbProfile, portable, toRaster, upright } from './raster';

/** Of a damaged file, whatever can be read. The limit on pixels is our own. */
const LENIENT = { failOn: 'none', limitInputPixels: false } as const;

// An Ultra HDR photo is a plain JPEG too, and its own loader also decodes the gain map.
sharp.block({ operation: ['VipsForeignLoadUhdr'] });

/**
 * libjpeg can decode at a half, a quarter or an eighth of the size. sharp has it halve only from a
 * ratio of 3, which a photo of 4000 × 3000 just misses, so libvips is told in the file's name.
 * There, a quote in a folder's name could hide the option.
 */
function shrinkingName(path: string, full: Size, wanted: Size): string | undefined {
    const ratio = Math.min(full.width / wanted.width, full.height / wanted.height);
    const shrink = [8, 4, 2].find((factor) => factor <= ratio);
    return shrink && !/['"]/.test(path) ? `${path}[shrink=${shrink}]` : undefined;
}

/** JPEG, PNG, WebP, GIF and TIFF. `path` holds `file`. An `orientation` overrides the file's own. */
export async function decodeStill(
    file: Buffer,
    sizeFor: Sizing,
    { path, orientation }: { path?: string; orientation?: number } = {}
): Promise<Decoded> {
    // libvips would give up on a JPEG after 100 faults, which one bad sector can cause.
    const options = { ...LENIENT, unlimited: file[0] === 0xff };
    const header = await sharp(file, options).metadata();
    assertDrawableSize(header);
    const convertsLate = isRgbProfile(header.icc);
    const wanted = sizeFor(header);
    const source =
        (header.format === 'jpeg' && path && shrinkingName(path, header, wanted)) || file;
    const small = await toRaster(
        sharp(source, { ...options, ignoreIcc: convertsLate }).resize({
            ...wanted,
            fit: 'fill',
            kernel: 'cubic',
        })
    );
    const turn = exifTurn(orientation ?? header.orientation);
    return {
        ...(await portable(await upright(small, turn), header.icc)),
        size: sizeAfter(turn, header),
    };
}
