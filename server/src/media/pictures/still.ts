import sharp from 'sharp';
import { assertDrawableSize } from '../limits';
import { exifTurn, type Sizing, sizeAfter } from './geometry';
import { type Decoded, isRgbProfile, portable, toRaster, upright } from './raster';

/** Of a damaged file, whatever can be read. The limit on pixels is our own. */
const LENIENT = { failOn: 'none', limitInputPixels: false } as const;

/** JPEG, PNG, WebP, GIF and TIFF. An `orientation` overrides the file's own. */
export async function decodeStill(
    file: Buffer,
    sizeFor: Sizing,
    orientation?: number
): Promise<Decoded> {
    const header = await sharp(file, LENIENT).metadata();
    assertDrawableSize(header);
    const convertsLate = isRgbProfile(header.icc);
    const { width, height } = sizeFor(header);
    const small = await toRaster(
        sharp(file, { ...LENIENT, ignoreIcc: convertsLate }).resize(width, height, {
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
