import { DIMENSIONS } from '../vectors';

/** The numbers that SFace gives for a face. */
export const FACE_DIMENSIONS = 128;

/** Padded to the length of every stored vector. The zeros change no distance. */
export function toStored(vector: Float32Array): Buffer {
    const padded = new Float32Array(DIMENSIONS);
    padded.set(vector);
    return Buffer.from(padded.buffer);
}

export const FACE_BYTES = FACE_DIMENSIONS * Float32Array.BYTES_PER_ELEMENT;

/** Copied, since a database's buffer need not be aligned for floats. */
export const fromStored = (bytes: Uint8Array): Float32Array =>
    new Float32Array(new Uint8Array(bytes.subarray(0, FACE_BYTES)).buffer);

/** Cosine distance. With the mean of some unit vectors, it is the mean distance to them. */
export function distance(a: Float32Array, b: Float32Array): number {
    let dot = 0;
    for (let at = 0; at < FACE_DIMENSIONS; at++) dot += (a[at] as number) * (b[at] as number);
    return 1 - dot;
}

export function unitLength(vector: Float32Array): Float32Array {
    const length = Math.hypot(...vector);
    return vector.map((value) => value / length);
}
