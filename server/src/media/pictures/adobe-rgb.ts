import { applyMatrix, toLevel } from './matrix-profile';
import type { Raster } from './raster';

/** EXIF's entries for an uncalibrated colour space and for the index `R03`, in each byte order. */
const MARKS = [
    ['01a0030001000000ffff', '010002000400000052303300'],
    ['a001000300000001ffff', '000100020000000452303300'],
];

/** A camera that is set to Adobe RGB embeds no profile. It says so in its EXIF, by the DCF rule. */
export const namesAdobeRgb = (exif: Buffer | undefined): boolean =>
    MARKS.some((entries) => entries.every((entry) => exif?.includes(entry, 0, 'hex')));

/** From linear Adobe RGB to linear sRGB, by rows. */
const MATRIX = [1.39836, -0.39836, 0, 0, 1, 0, 0, -0.04293, 1.04293];

const GAMMA = 563 / 256;
const GREYS = Array.from({ length: 256 }, (_, level) => toLevel((level / 255) ** GAMMA));

/** Converts in place. */
export const adobeRgbToSrgb = ({ data, channels }: Raster): void =>
    applyMatrix(data, channels, MATRIX, GREYS);
