import { join } from 'node:path';
import { gauss, seeded } from '../../../../bench/support/synthetic';
import { writeStandInModel } from '../../../../testing/stand-in-model';
import { readEverydayWords } from '../../models/everyday';
import { DIMENSIONS, toUnitLength } from '../../models/vectors';

const COLOURS = ['red', 'green', 'blue'];

/** A model that knows three colours, so that a test can say exactly what must be found. */
export async function writeColourModel(
    modelsDir: string,
    name: string,
    seed: number,
    colours = COLOURS
) {
    const random = seeded(seed);
    const direction = () =>
        toUnitLength(Float32Array.from({ length: DIMENSIONS }, () => gauss(random)));
    const words = new Map(
        [...colours, ...(await readEverydayWords())].map((word) => [word, direction()])
    );
    const channels = [...words.values()].slice(0, 3);
    await writeStandInModel(join(modelsDir, name), words, channels);
    return channels as [Float32Array, Float32Array, Float32Array];
}
