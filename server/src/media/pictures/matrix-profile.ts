/*
 * Phones' colour profiles are a curve and a matrix. Applied here, they cost much less than in the
 * general colour engine, which is slow to set up for each thumbnail.
 */

/** From the profiles' XYZ, which is under D50, to linear sRGB. */
const XYZ_TO_SRGB = [
    [3.1338561, -1.6168667, -0.4906146],
    [-0.9787684, 1.9161415, 0.033454],
    [0.0719453, -0.2289914, 1.4052427],
];

/** Steps of linear light, fine enough for the darkest levels. */
const STEPS = 2 ** 14;

const toLinear = (level: number): number =>
    level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;

/** sRGB's level, from 0 to 255, of a share of full light. */
export const toLevel = (light: number): number =>
    255 * (light <= 0.0031308 ? light * 12.92 : 1.055 * light ** (1 / 2.4) - 0.055);

const LEVELS = Uint8ClampedArray.from({ length: STEPS + 1 }, (_, step) => toLevel(step / STEPS));

function tagsOf(profile: Buffer): Map<string, Buffer> {
    const tags = new Map<string, Buffer>();
    const count = profile.length < 132 ? 0 : profile.readUInt32BE(128);
    for (let at = 132; at + 12 <= Math.min(profile.length, 132 + 12 * count); at += 12) {
        const start = profile.readUInt32BE(at + 4);
        const content = profile.subarray(start, start + profile.readUInt32BE(at + 8));
        tags.set(profile.toString('latin1', at, at + 4), content);
    }
    return tags;
}

/** From the profile's linear RGB to sRGB's, by rows. Unset unless it is one curve and a matrix. */
export function matrixOf(profile: Buffer): number[] | undefined {
    const tags = tagsOf(profile);
    const curve = tags.get('rTRC');
    const hasOneCurve = curve && tags.get('gTRC')?.equals(curve) && tags.get('bTRC')?.equals(curve);
    const primaries = ['rXYZ', 'gXYZ', 'bXYZ'].flatMap((name) => tags.get(name) ?? []);
    if (!hasOneCurve || tags.has('A2B0')) return undefined;
    if (primaries.filter((primary) => primary.length >= 20).length < 3) return undefined;
    const rows = XYZ_TO_SRGB.map((row) =>
        primaries.map((primary) =>
            row.reduce(
                (sum, weight, at) => sum + (weight * primary.readInt32BE(8 + 4 * at)) / 65_536,
                0
            )
        )
    );
    const keepsGrey = rows.every(
        ([red = 0, green = 0, blue = 0]) => Math.abs(red + green + blue - 1) < 0.005
    );
    return keepsGrey ? rows.flat() : undefined;
}

/** Converts in place. `greys` is the sRGB level of each of the profile's 256 greys. */
export function applyMatrix(
    pixels: Buffer,
    channels: number,
    matrix: number[],
    greys: number[]
): void {
    const linear = Float64Array.from(greys, (level) => toLinear(level / 255) * STEPS);
    const [rr = 0, rg = 0, rb = 0, gr = 0, gg = 0, gb = 0, br = 0, bg = 0, bb = 0] = matrix;
    const levelOf = (light: number): number =>
        LEVELS[light <= 0 ? 0 : light >= STEPS ? STEPS : (light + 0.5) | 0] as number;
    for (let at = 0; at < pixels.length; at += channels) {
        const red = linear[pixels[at] as number] as number;
        const green = linear[pixels[at + 1] as number] as number;
        const blue = linear[pixels[at + 2] as number] as number;
        pixels[at] = levelOf(rr * red + rg * green + rb * blue);
        pixels[at + 1] = levelOf(gr * red + gg * green + gb * blue);
        pixels[at + 2] = levelOf(br * red + bg * green + bb * blue);
    }
}
