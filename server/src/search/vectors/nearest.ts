/** What a scan found, best first and each slot once. Lists of numbers pass quickly between threads. */
export interface Nearest {
    slots: number[];
    distances: number[];
    /** How many frames were compared. */
    searched: number;
}

/** The best `wanted` of several scans. A video's frames may lie in two of them. */
export function merged(parts: Nearest[], wanted: number): Nearest {
    const best = new Map<number, number>();
    const readers = parts.map((part) => ({ ...part, at: 0 }));
    const distanceOf = ({ distances, at }: (typeof readers)[number]) => distances[at] ?? Infinity;
    while (readers.length > 0 && best.size < wanted) {
        const first = readers.reduce((a, b) => (distanceOf(b) < distanceOf(a) ? b : a));
        const slot = first.slots[first.at];
        if (slot === undefined) break;
        if (!best.has(slot)) best.set(slot, distanceOf(first));
        first.at++;
    }
    return {
        slots: [...best.keys()],
        distances: [...best.values()],
        searched: parts.reduce((sum, part) => sum + part.searched, 0),
    };
}
