export const clamp = (value: number, low: number, high: number): number =>
    Math.max(low, Math.min(high, value));

/** The last index below `length` for which `holds`, or 0. It must hold for a leading run only. */
export function lastWhere(length: number, holds: (index: number) => boolean): number {
    let low = 0;
    let high = length - 1;
    while (low < high) {
        const middle = (low + high + 1) >> 1;
        if (holds(middle)) low = middle;
        else high = middle - 1;
    }
    return low;
}

/** The last of these rising values that is at most `value`, or the first. */
export const indexAtMost = (rising: readonly number[], value: number): number =>
    lastWhere(rising.length, (index) => (rising[index] as number) <= value);

/** The sum before each size, and last the sum of all. */
export function runningTotals(sizes: readonly number[]): number[] {
    const totals = [0];
    let sum = 0;
    for (const size of sizes) {
        sum += size;
        totals.push(sum);
    }
    return totals;
}

export const range = (from: number, to: number): number[] =>
    Array.from({ length: Math.max(0, to - from) }, (_, step) => from + step);
