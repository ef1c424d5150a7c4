import { readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import type { InferenceSession, Tensor } from 'onnxruntime-node';
import type { SearchModel } from './catalogue';
import { loadOnnx, openSession } from './onnx';
import { DIMENSIONS, toUnitLength } from './vectors';

const SIDE = 224;
const MEAN = [0.48145466, 0.4578275, 0.40821073];
const DEVIATION = [0.26862954, 0.26130258, 0.27577711];
const TEXT_LENGTH = 77;

/** For each channel, what the model is given for each of the 256 levels. */
const LEVELS = MEAN.map((mean, channel) =>
    Float32Array.from(
        { length: 256 },
        (_, at) => (at / 255 - mean) / (DEVIATION[channel] as number)
    )
);

export type Encode<Input> = (input: Input) => Promise<Float32Array>;
type TokenIds = Pick<SearchModel, 'endId' | 'padId'>;

async function embed(session: InferenceSession, feeds: Record<string, Tensor>) {
    const { embedding } = await session.run(feeds);
    const vector = new Float32Array(DIMENSIONS);
    vector.set(embedding?.data as Float32Array);
    return toUnitLength(vector);
}

export async function pixelsOf(picture: Uint8Array): Promise<Float32Array> {
    const { default: sharp } = await import('sharp');
    // Applying a preview's profile would cost more than decoding it, for a slight change of colour.
    const rgb = await sharp(picture, { ignoreIcc: true })
        .resize(SIDE, SIDE, { fit: 'cover', kernel: 'cubic' })
        .removeAlpha()
        .toColourspace('srgb')
        .raw()
        .toBuffer();
    const area = SIDE * SIDE;
    const planes = new Float32Array(3 * area);
    for (const [channel, levels] of LEVELS.entries()) {
        for (let at = 0; at < area; at++) {
            planes[channel * area + at] = levels[rgb[at * 3 + channel] as number] as number;
        }
    }
    return planes;
}

/** It takes what `pixelsOf` gives. */
export async function openImageEncoder(folder: string): Promise<Encode<Float32Array>> {
    const { Tensor } = await loadOnnx();
    const session = await openSession(join(folder, 'visual', 'model.onnx'));
    return (pixels) => embed(session, { image: new Tensor(pixels, [1, 3, SIDE, SIDE]) });
}

export async function openTokenizer(
    path: string,
    { endId, padId }: TokenIds
): Promise<(text: string) => Int32Array> {
    const { Tokenizer } = await import('@huggingface/tokenizers');
    const tokenizer = new Tokenizer(JSON.parse(await readFile(path, 'utf8')), {});
    return (text) => {
        const { ids } = tokenizer.encode(text.replace(/[‘’]/g, "'").replace(/[“”]/g, '"'));
        const padded = new Int32Array(TEXT_LENGTH).fill(padId);
        // CLIP reads its answer at the end id, so a text that is cut must still have one.
        padded.set(ids.length > TEXT_LENGTH ? [...ids.slice(0, TEXT_LENGTH - 1), endId] : ids);
        return padded;
    };
}

export async function openTextEncoder(folder: string, ids: TokenIds): Promise<Encode<string>> {
    const { Tensor } = await loadOnnx();
    const tokenize = await openTokenizer(join(folder, 'textual', 'tokenizer.json'), ids);
    const session = await openSession(join(folder, 'textual', 'model.onnx'), {
        // Someone waits for each answer. Threads that spin would take a core from everything else.
        intraOpNumThreads: Math.min(availableParallelism(), 4),
        extra: { session: { intra_op: { allow_spinning: '0' } } },
    });
    return (text) => embed(session, { text: new Tensor(tokenize(text), [1, TEXT_LENGTH]) });
}
