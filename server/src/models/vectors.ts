export const DIMENSIONS = 512;

type Numbers = Float32Array | Int16Array;

export function dot(a: Float32Array, b: Numbers): number {
    let sum = 0;
    for (let at = 0; at < DIMENSIONS; at++) sum += (a[at] as number) * (b[at] as number);
    return sum;
}

export function toUnitLength(vector: Float32Array): Float32Array {
    const length = Math.sqrt(dot(vector, vector)) || 1;
    return vector.map((value) => value / length);
}

/** The vectors that lie one after another in `all`, as views. */
export const eachVector = <All extends Numbers | Int8Array>(all: All): All[] =>
    Array.from(
        { length: all.length / DIMENSIONS },
        (_, at) => all.subarray(at * DIMENSIONS, (at + 1) * DIMENSIONS) as All
    );

export function weightedSum(terms: [weight: number, vector: Numbers][]): Float32Array {
    const sum = new Float32Array(DIMENSIONS);
    for (const [weight, vector] of terms) {
        for (let at = 0; at < DIMENSIONS; at++) {
            sum[at] = (sum[at] as number) + weight * (vector[at] as number);
        }
    }
    return sum;
}
