import { hash, randomUUID } from 'node:crypto';
import { readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { packagePath } from '../platform/package';
import { DIMENSIONS, dot, eachVector, toUnitLength, weightedSum } from './vectors';

/*
 * Each model has its own scale of scores, so no fixed cosine can say "this is a match". Instead a
 * photo's score for a query is compared with its scores for a few hundred everyday words.
 */

/** A picture's vector, and how it scores for the everyday words. */
export interface Seen {
    vector: Float32Array;
    mean: number;
    deviation: number;
}

export interface Everyday {
    /** What sets a text apart from the average word. A broad word such as "food" lies near that. */
    contrastOf(text: Float32Array): Float32Array;
    see(picture: Float32Array): Seen;
}

function everydayOf(wordVectors: Float32Array): Everyday {
    const words = eachVector(wordVectors);
    const centre = weightedSum(words.map((word) => [1 / words.length, word]));
    const contrastOf = (text: Float32Array): Float32Array =>
        toUnitLength(
            weightedSum([
                [1, text],
                [-1, centre],
            ])
        );
    const contrasts = words.map(contrastOf);
    return {
        contrastOf,
        see(vector) {
            const scores = contrasts.map((contrast) => dot(contrast, vector));
            const mean = scores.reduce((sum, score) => sum + score, 0) / scores.length;
            const squares = scores.reduce((sum, score) => sum + (score - mean) ** 2, 0);
            return { vector, mean, deviation: Math.sqrt(squares / scores.length) };
        },
    };
}

export async function readEverydayWords(): Promise<string[]> {
    const path = packagePath('server', 'data', 'models', 'everyday-words.txt');
    return (await readFile(path, 'utf8')).trim().split(/\r?\n/);
}

/** They take `clip` about a minute of CPU, so they are kept beside its files. */
export async function loadEveryday(
    folder: string,
    embed: (text: string) => Promise<Float32Array>
): Promise<Everyday> {
    const words = await readEverydayWords();
    const path = join(folder, `everyday-${hash('sha1', words.join()).slice(0, 8)}.bin`);
    const vectors = new Float32Array(words.length * DIMENSIONS);
    const bytes = new Uint8Array(vectors.buffer);
    const kept = await readFile(path).catch(() => undefined);
    if (kept?.length === bytes.length) {
        bytes.set(kept);
        return everydayOf(vectors);
    }
    for (const [index, word] of words.entries()) vectors.set(await embed(word), index * DIMENSIONS);
    const partPath = `${path}.${randomUUID()}.part`;
    // In a folder that cannot be written, they are made again at each start.
    await writeFile(partPath, bytes, { flush: true })
        .then(() => rename(partPath, path))
        .catch(() => {});
    return everydayOf(vectors);
}
