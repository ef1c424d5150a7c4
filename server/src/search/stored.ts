import type { Seen } from '../models/everyday';
import { DIMENSIONS } from '../models/vectors';
import type { Transaction } from '../platform/database';
import { nextVersion } from '../platform/database/version';
import { codeOf } from './mirror/codes';

/** A photo, or one moment of a video. */
export interface Frame extends Seen {
    second: number;
}

/** Times `STORED_SCALE`, in 16 bits: half the size of floats, and cosines stay true to 0.0001. */
export type StoredFrame = Omit<Frame, 'vector'> & { vector: Int16Array };

export const STORED_SCALE = 32_767;

const HEAD_BYTES = 3 * Float32Array.BYTES_PER_ELEMENT;
const FRAME_BYTES = HEAD_BYTES + DIMENSIONS * Int16Array.BYTES_PER_ELEMENT;

export function packFrames(frames: Frame[]): { codes: Buffer; frames: Buffer } {
    const packed = new ArrayBuffer(frames.length * FRAME_BYTES);
    const codes = new Int8Array(frames.length * DIMENSIONS);
    for (const [index, { second, mean, deviation, vector }] of frames.entries()) {
        const start = index * FRAME_BYTES;
        new Float32Array(packed, start, 3).set([second, mean, deviation]);
        new Int16Array(packed, start + HEAD_BYTES, DIMENSIONS).set(
            vector.map((value) => Math.round(value * STORED_SCALE))
        );
        codes.set(codeOf(vector), index * DIMENSIONS);
    }
    return { codes: Buffer.from(codes.buffer), frames: Buffer.from(packed) };
}

export function unpackFrames(packed: Uint8Array): StoredFrame[] {
    // A driver may hand over part of a larger buffer, at an offset that no float can start at.
    const { buffer, byteOffset } = packed.byteOffset % 4 === 0 ? packed : new Uint8Array(packed);
    const frames: StoredFrame[] = [];
    for (let start = byteOffset; start < byteOffset + packed.length; start += FRAME_BYTES) {
        const head = new Float32Array(buffer, start, 3);
        frames.push({
            second: Math.round((head[0] as number) * 1000) / 1000,
            mean: head[1] as number,
            deviation: head[2] as number,
            vector: new Int16Array(buffer, start + HEAD_BYTES, DIMENSIONS),
        });
    }
    return frames;
}

export async function saveFrames(
    tx: Transaction,
    model: string,
    assets: { assetId: string; frames: Frame[] }[]
): Promise<void> {
    const version = await nextVersion(tx);
    await tx
        .insertInto('embeddings')
        .values(
            assets.map(({ assetId, frames }) => ({
                assetId,
                model,
                version,
                ...packFrames(frames),
            }))
        )
        .onConflict((conflict) =>
            conflict.column('assetId').doUpdateSet((eb) => ({
                model,
                version,
                codes: eb.ref('excluded.codes'),
                frames: eb.ref('excluded.frames'),
            }))
        )
        .execute();
}

export async function saveWritings(
    tx: Transaction,
    assets: { assetId: string; text: string }[]
): Promise<void> {
    const version = await nextVersion(tx);
    await tx
        .insertInto('writings')
        .values(assets.map((asset) => ({ ...asset, version })))
        .onConflict((conflict) =>
            conflict
                .column('assetId')
                .doUpdateSet((eb) => ({ version, text: eb.ref('excluded.text') }))
        )
        .execute();
}
