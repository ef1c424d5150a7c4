import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { expect } from 'vitest';
import { withTemporaryPath } from '../../../../testing/videos';
import { type Drawing, draw } from '../draw';
import { detectMediaType, mayBeRaw } from '../media-type';
import type { MetadataReader } from '../metadata/reader';
import { type Raster, toRaster } from '../pictures/raster';

const [RED, GREEN, BLUE, TAN] = [
    [200, 40, 40],
    [40, 160, 60],
    [40, 60, 200],
    [190, 150, 110],
];

/** Top left, top right, bottom left, bottom right. */
export const UPRIGHT_COLORS = [RED, GREEN, BLUE, TAN];

/** Four colours, so that any turn, mirroring or wrong colour space shows. */
export function quadrants(width: number, height: number): Raster {
    const data = Buffer.alloc(width * height * 3);
    for (let pixel = 0; pixel < width * height; pixel++) {
        const [isRight, isLow] = [pixel % width >= width / 2, pixel / width >= height / 2];
        data.set(UPRIGHT_COLORS[Number(isRight) + 2 * Number(isLow)] ?? [], pixel * 3);
    }
    return { data, width, height, channels: 3 };
}

/** The colour at the middle of each quadrant, as a screen shows it. */
export async function colorsOf(picture: Buffer): Promise<number[][]> {
    const { data, width, height, channels } = await toRaster(sharp(picture));
    return [0.25, 0.75].flatMap((y) =>
        [0.25, 0.75].map((x) => {
            const at = (Math.floor(y * height) * width + Math.floor(x * width)) * channels;
            return [...data.subarray(at, at + 3)];
        })
    );
}

export async function expectColors(picture: Buffer, colors = UPRIGHT_COLORS, within = 6) {
    const found = await colorsOf(picture);
    const errors = found.flat().map((level, at) => Math.abs(level - (colors.flat()[at] ?? 0)));
    expect(Math.max(...errors), JSON.stringify(found)).toBeLessThanOrEqual(within);
}

export const withFile = <Result>(file: Buffer, use: (path: string) => Result | Promise<Result>) =>
    withTemporaryPath((path) => writeFile(path, file).then(() => use(path)));

export const tryDrawing = (file: Buffer, reader?: MetadataReader) =>
    withFile(file, async (path) => {
        const { mimeType } = await detectMediaType(path);
        const raw = mayBeRaw(mimeType) ? await reader?.rawPreviews(path) : undefined;
        return withTemporaryPath((motionPath) => draw({ path, mimeType, raw, motionPath }));
    });

export async function drawn(file: Buffer, reader?: MetadataReader): Promise<Drawing> {
    const drawing = await tryDrawing(file, reader);
    if ('problem' in drawing) throw new Error(drawing.problem);
    return drawing;
}
