import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import onnxProto from 'onnx-proto';
import { DIMENSIONS } from '../server/src/models/vectors';

const { onnx } = onnxProto;
const { FLOAT, INT32 } = onnx.TensorProto.DataType;
const { INT, INTS } = onnx.AttributeProto.AttributeType;

/** Ids 0 and 1 are the models' padding, so they must add nothing. */
const BLANKS = ['[UNK]', '[PAD]'];

type Graph = onnxProto.onnx.IGraphProto;

const slot = (name: string, elemType: number, shape: number[]) => ({
    name,
    type: { tensorType: { elemType, shape: { dim: shape.map((dimValue) => ({ dimValue })) } } },
});

const sumOver = (opType: string, axes: number[], input: string, output: string) => ({
    opType,
    input: [input],
    output: [output],
    attribute: [
        { name: 'axes', type: INTS, ints: axes },
        { name: 'keepdims', type: INT, i: 0 },
    ],
});

function modelOf(graph: Graph, table: Float32Array[]): Uint8Array {
    const rawData = Buffer.concat(table.map((row) => new Uint8Array(row.buffer)));
    return onnx.ModelProto.encode({
        irVersion: 7,
        opsetImport: [{ version: 11 }],
        graph: {
            ...graph,
            name: 'stand-in',
            initializer: [
                { name: 'table', dataType: FLOAT, dims: [table.length, DIMENSIONS], rawData },
            ],
            output: [slot('embedding', FLOAT, [1, DIMENSIONS])],
        },
    }).finish();
}

/**
 * Writes tiny ONNX files with CLIP's inputs and outputs into a model's folder, where the server uses
 * them as it would an owner's. A text's vector is the sum of its known `words`. A picture's is its
 * mean red, green and blue, times `channels`.
 */
export async function writeStandInModel(
    folder: string,
    words: Map<string, Float32Array>,
    channels: Float32Array[]
): Promise<void> {
    const textual = modelOf(
        {
            input: [slot('text', INT32, [1, 77])],
            node: [
                { opType: 'Gather', input: ['table', 'text'], output: ['rows'] },
                sumOver('ReduceSum', [1], 'rows', 'embedding'),
            ],
        },
        [...BLANKS.map(() => new Float32Array(DIMENSIONS)), ...words.values()]
    );
    const visual = modelOf(
        {
            input: [slot('image', FLOAT, [1, 3, 224, 224])],
            node: [
                sumOver('ReduceMean', [2, 3], 'image', 'colour'),
                { opType: 'MatMul', input: ['colour', 'table'], output: ['embedding'] },
            ],
        },
        channels
    );
    const vocab = Object.fromEntries([...BLANKS, ...words.keys()].map((word, id) => [word, id]));
    const tokenizer = {
        added_tokens: [],
        normalizer: { type: 'Lowercase' },
        pre_tokenizer: { type: 'WhitespaceSplit' },
        post_processor: null,
        decoder: null,
        model: { type: 'WordPiece', unk_token: '[UNK]', continuing_subword_prefix: '##', vocab },
    };
    for (const part of ['textual', 'visual']) await mkdir(join(folder, part), { recursive: true });
    await writeFile(join(folder, 'textual', 'model.onnx'), textual);
    await writeFile(join(folder, 'textual', 'tokenizer.json'), JSON.stringify(tokenizer));
    await writeFile(join(folder, 'visual', 'model.onnx'), visual);
}
