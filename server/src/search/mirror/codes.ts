import { createHash } from 'node:crypto';
import { DIMENSIONS } from '../../models/vectors';

/** Stored codes depend on these signs, so they never change. */
const SIGN_BITS = createHash('sha512').update('gallery').digest();
const SIGNS = Float32Array.from({ length: DIMENSIONS }, (_, at) =>
    ((SIGN_BITS[at >> 3] as number) >> (at & 7)) & 1 ? 1 : -1
);

/** A rotated unit vector's numbers have a deviation of 1. This many deviations fit in a byte. */
const REACH = 4;

/**
 * A fixed rotation (signs, then a Hadamard transform), which keeps every dot product in order. A
 * model may put half of a vector's length in one number. Rotated, all are of one size, so one scale
 * serves every model, and no code depends on what else is in the library.
 */
function rotated(vector: Float32Array): Float32Array {
    const result = vector.map((value, at) => value * (SIGNS[at] as number));
    for (let span = 1; span < DIMENSIONS; span *= 2) {
        for (let start = 0; start < DIMENSIONS; start += 2 * span) {
            for (let at = start; at < start + span; at++) {
                const a = result[at] as number;
                const b = result[at + span] as number;
                result[at] = a + b;
                result[at + span] = a - b;
            }
        }
    }
    return result;
}

/** A unit vector in eight bits a number. Dot products of codes rank nearly as cosines do. */
export const codeOf = (vector: Float32Array): Int8Array =>
    new Int8Array(
        rotated(vector).map((value) =>
            Math.max(-127, Math.min(127, Math.round((value * 127) / REACH)))
        )
    );
