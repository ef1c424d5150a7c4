import usearch from 'usearch';
import { FACE_DIMENSIONS } from '../../models/faces/embedding';

/** Items by id, with their vectors packed for an exact scan. */
export class Shelf<Item extends { id: string }> {
    private readonly items: Item[] = [];
    private readonly rows = new Map<string, number>();
    private packed = new Float32Array(64 * FACE_DIMENSIONS);

    get size(): number {
        return this.items.length;
    }

    get(id: string): Item | undefined {
        return this.items[this.rows.get(id) ?? -1];
    }

    put(item: Item, vector: Float32Array): void {
        const row = this.rows.get(item.id) ?? this.items.length;
        if (row * FACE_DIMENSIONS === this.packed.length) {
            const larger = new Float32Array(this.packed.length * 2);
            larger.set(this.packed);
            this.packed = larger;
        }
        this.items[row] = item;
        this.rows.set(item.id, row);
        this.packed.set(vector, row * FACE_DIMENSIONS);
    }

    remove(id: string): void {
        const row = this.rows.get(id);
        if (row === undefined) return;
        const last = this.items.pop() as Item;
        this.rows.set(last.id, row);
        this.rows.delete(id);
        if (last.id !== id) this.put(last, this.vectorAt(this.items.length));
    }

    /** Those at a distance under `limit`, nearest first. */
    near(query: Float32Array, limit: number, most: number) {
        if (this.size === 0) return [];
        const { keys, distances } = usearch.exactSearch(
            this.packed.subarray(0, this.size * FACE_DIMENSIONS),
            query,
            FACE_DIMENSIONS,
            Math.min(most, this.size),
            usearch.MetricKind.IP,
            1
        );
        return [...keys]
            .map((key, at) => ({ row: Number(key), distance: distances[at] as number }))
            .filter(({ distance }) => distance < limit)
            .map(({ row, distance }) => ({
                item: this.items[row] as Item,
                vector: this.vectorAt(row),
                distance,
            }));
    }

    private vectorAt(row: number): Float32Array {
        return this.packed.slice(row * FACE_DIMENSIONS, (row + 1) * FACE_DIMENSIONS);
    }
}
