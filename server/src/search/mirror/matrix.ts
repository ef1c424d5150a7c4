import { setImmediate as breathe } from 'node:timers/promises';
import type { MetricKind } from 'usearch';
import { DIMENSIONS } from '../../models/vectors';
import { codeOf } from './codes';
import { Column } from './column';

/** A block is scanned in about 2 ms, and other requests are served between blocks. */
const BLOCK_ROWS = 50_000;

/** Under this share of a block, copying the wanted rows out is quicker than scanning them all. */
const COPY_BELOW = 0.3;

const THREADS = 2;

interface Near {
    slot: number;
    distance: number;
}

export interface Nearest {
    /** Best first, each once. */
    slots: number[];
    /** How many frames were compared. */
    searched: number;
}

/** The code of every frame in the library, for an exact scan. Rows of slot 0 are out of use. */
export class Matrix {
    private readonly blocks: Int8Array[] = [];
    private readonly slotOfRow = new Column();
    private readonly firstRow = new Column();
    private readonly rowCount = new Column();
    private rows = 0;
    private readonly chosenRows: Int32Array;
    /** usearch reads a view from the start of its buffer, so rows are copied to such a start. */
    private readonly copies: Int8Array;

    constructor(private readonly blockRows = BLOCK_ROWS) {
        this.chosenRows = new Int32Array(blockRows);
        this.copies = new Int8Array(blockRows * DIMENSIONS);
    }

    has(slot: number): boolean {
        return this.rowCount.get(slot) > 0;
    }

    set(slot: number, codes: Uint8Array): void {
        const count = codes.length / DIMENSIONS;
        if (count !== this.rowCount.get(slot)) {
            const first = this.firstRow.get(slot);
            this.slotOfRow.values.fill(0, first, first + this.rowCount.get(slot));
            this.firstRow.set(slot, this.rows);
            this.rowCount.set(slot, count);
            this.rows += count;
        }
        for (let frame = 0; frame < count; frame++) {
            const row = this.firstRow.get(slot) + frame;
            const index = Math.floor(row / this.blockRows);
            this.blocks[index] ??= new Int8Array(this.blockRows * DIMENSIONS);
            const code = new Int8Array(
                codes.buffer,
                codes.byteOffset + frame * DIMENSIONS,
                DIMENSIONS
            );
            this.blocks[index].set(code, (row % this.blockRows) * DIMENSIONS);
            this.slotOfRow.set(row, slot);
        }
    }

    /** The `wanted` slots nearest to a unit vector, of those that are 1 in `mask`. */
    async nearest(vector: Float32Array, mask: Uint8Array, wanted: number): Promise<Nearest> {
        const { exactSearch } = await import('usearch');
        const query = codeOf(vector);
        const found: Near[] = [];
        let searched = 0;
        for (const [index, block] of this.blocks.entries()) {
            if (index > 0) await breathe();
            const start = index * this.blockRows;
            const slots = this.slotOfRow.values.subarray(
                start,
                Math.min(this.rows, start + this.blockRows)
            );
            const chosen = this.choose(slots, mask);
            if (chosen.length === 0) continue;
            searched += chosen.length;
            const isCopied = chosen.length < slots.length * COPY_BELOW;
            const codes = isCopied
                ? this.copy(block, chosen)
                : block.subarray(0, slots.length * DIMENSIONS);
            const size = codes.length / DIMENSIONS;
            // Rows outside the mask and a video's other moments take up places, so ask for more.
            for (let asked = Math.ceil((1.4 * wanted * size) / chosen.length); ; asked *= 4) {
                const count = Math.min(asked, size);
                const threads = size > this.blockRows * COPY_BELOW ? THREADS : 1;
                const { keys, distances } = exactSearch(
                    codes,
                    query,
                    DIMENSIONS,
                    count,
                    'ip' as MetricKind,
                    threads
                );
                const best = new Map<number, Near>();
                for (let rank = 0; rank < count && best.size < wanted; rank++) {
                    const key = Number(keys[rank]);
                    const slot = slots[isCopied ? (chosen[key] as number) : key] as number;
                    if (mask[slot] && !best.has(slot)) {
                        best.set(slot, { slot, distance: distances[rank] as number });
                    }
                }
                if (best.size < wanted && count < size) continue;
                found.push(...best.values());
                break;
            }
        }
        found.sort((a, b) => a.distance - b.distance);
        return { slots: [...new Set(found.map(({ slot }) => slot))].slice(0, wanted), searched };
    }

    private choose(slots: Int32Array, mask: Uint8Array): Int32Array {
        const rows = this.chosenRows;
        let count = 0;
        for (let row = 0; row < slots.length; row++) {
            if (mask[slots[row] as number]) rows[count++] = row;
        }
        return rows.subarray(0, count);
    }

    /** Photos of one day or place tend to be neighbours, so whole runs are copied at once. */
    private copy(block: Int8Array, rows: Int32Array): Int8Array {
        for (let from = 0, to = 1; from < rows.length; from = to++) {
            const first = rows[from] as number;
            while (to < rows.length && rows[to] === first + to - from) to++;
            const run = block.subarray(first * DIMENSIONS, (first + to - from) * DIMENSIONS);
            this.copies.set(run, from * DIMENSIONS);
        }
        return this.copies.subarray(0, rows.length * DIMENSIONS);
    }
}
