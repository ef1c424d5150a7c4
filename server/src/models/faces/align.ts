import { fitSimilarity, type Point, type RgbImage } from './geometry';

export const ALIGNED_SIZE = 112;

/** Where ArcFace-style models expect the eyes, the nose and the corners of the mouth. */
const TEMPLATE: Point[] = [
    [38.2946, 51.6963],
    [73.5318, 51.5014],
    [56.0252, 71.7366],
    [41.5493, 92.3655],
    [70.7299, 92.2041],
];

const MOST_SAMPLES = 4;

function channelAt({ data, width, height }: RgbImage, x: number, y: number, channel: number) {
    const isInside = x >= 0 && y >= 0 && x < width && y < height;
    return isInside ? (data[(y * width + x) * 3 + channel] as number) : 0;
}

function interpolate(image: RgbImage, x: number, y: number, channel: number): number {
    const left = Math.floor(x);
    const top = Math.floor(y);
    const across = x - left;
    const upper =
        channelAt(image, left, top, channel) * (1 - across) +
        channelAt(image, left + 1, top, channel) * across;
    const lower =
        channelAt(image, left, top + 1, channel) * (1 - across) +
        channelAt(image, left + 1, top + 1, channel) * across;
    return upper + (lower - upper) * (y - top);
}

/** The face turned upright and scaled to the template, as planes of red, green and blue. */
export function alignFace(image: RgbImage, landmarks: Point[]): Float32Array {
    const { cos, sin, dx, dy } = fitSimilarity(TEMPLATE, landmarks);
    // A large face is averaged over several samples a pixel, or fine detail would turn to noise.
    const samples = Math.min(MOST_SAMPLES, Math.max(1, Math.round(Math.hypot(cos, sin))));
    const fine = ALIGNED_SIZE * samples;
    const area = ALIGNED_SIZE ** 2;
    const planes = new Float32Array(3 * area);
    for (let row = 0; row < fine; row++) {
        for (let column = 0; column < fine; column++) {
            const u = (column + 0.5) / samples - 0.5;
            const v = (row + 0.5) / samples - 0.5;
            const at = Math.floor(row / samples) * ALIGNED_SIZE + Math.floor(column / samples);
            for (let channel = 0; channel < 3; channel++) {
                const value = interpolate(
                    image,
                    cos * u - sin * v + dx,
                    sin * u + cos * v + dy,
                    channel
                );
                (planes[channel * area + at] as number) += value / samples ** 2;
            }
        }
    }
    return planes;
}

export function mirrored(planes: Float32Array): Float32Array {
    const copy = planes.slice();
    for (let start = 0; start < copy.length; start += ALIGNED_SIZE) {
        copy.subarray(start, start + ALIGNED_SIZE).reverse();
    }
    return copy;
}
