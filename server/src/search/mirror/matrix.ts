import { setImmediate as breathe } from 'node:timers/promises';
import { DIMENSIONS } from '../../models/vectors';
import { FRAME_BYTES, type Frame, queryCode } from '../frames';
import { Block, type Near, type Scan } from './block';
import { Column } from './column';

/** A block is scanned in a few milliseconds, and other requests are served between blocks. */
const BLOCK_ROWS = 2 ** 17;

let usearch: Promise<typeof import('usearch')> | undefined;

export interface Nearest {
    /** Best first, each once. */
    slots: number[];
    /** How many frames were compared. */
    searched: number;
}

/** Every frame in the library, for an exact scan. Memory that no row has touched costs nothing. */
export class Matrix {
    private readonly blocks: Block[] = [];
    private readonly firstRow = new Column();
    private readonly rowCount = new Column();
    private rows = 0;
    private vectors = new Float32Array();
    private scratch?: Scan['scratch'];

    constructor(private readonly blockRows = BLOCK_ROWS) {}

    /** Takes what `packFrames` gives. */
    set(slot: number, frames: Uint8Array): void {
        if (this.scratch) this.scratch.holds = undefined;
        const count = frames.length / FRAME_BYTES;
        if (count !== this.rowCount.get(slot)) {
            this.eachRow(slot, (block, row) => block.slots.fill(0, row, row + 1));
            this.firstRow.set(slot, this.rows);
            this.rowCount.set(slot, count);
            this.rows += count;
        }
        this.eachRow(slot, (block, row, frame) =>
            block.set(row, slot, frames.subarray(frame * FRAME_BYTES, (frame + 1) * FRAME_BYTES))
        );
    }

    /**
     * Each slot's frames, with rotated vectors. One that is not indexed has none. The vectors are
     * overwritten by the next call, since fresh memory would cost more than filling it.
     */
    framesOf(slots: number[]): Frame[][] {
        const count = slots.reduce((sum, slot) => sum + this.rowCount.get(slot), 0);
        if (this.vectors.length < count * DIMENSIONS)
            this.vectors = new Float32Array(count * DIMENSIONS);
        const { vectors } = this;
        let used = 0;
        const nextVector = () => vectors.subarray(used * DIMENSIONS, ++used * DIMENSIONS);
        return slots.map((slot) =>
            this.eachRow(slot, (block, row) => block.frameAt(row, nextVector()))
        );
    }

    /** The `wanted` slots nearest to a rotated vector, of those that are 1 in `mask`. */
    async nearest(vector: Float32Array, mask: Uint8Array, wanted: number): Promise<Nearest> {
        usearch ??= import('usearch');
        const { exactSearch: search } = await usearch;
        this.scratch ??= {
            rows: new Int32Array(this.blockRows),
            codes: new Int8Array(this.blockRows * DIMENSIONS),
        };
        const scan: Scan = {
            search,
            query: queryCode(vector),
            mask,
            wanted,
            scratch: this.scratch,
        };
        const found: Near[] = [];
        let searched = 0;
        for (const [index, block] of this.blocks.entries()) {
            if (index > 0) await breathe();
            const result = block.scan(scan);
            found.push(...result.near);
            searched += result.searched;
        }
        found.sort((a, b) => a.distance - b.distance);
        return { slots: [...new Set(found.map(({ slot }) => slot))].slice(0, wanted), searched };
    }

    private eachRow<Result>(
        slot: number,
        visit: (block: Block, row: number, frame: number) => Result
    ): Result[] {
        const results: Result[] = [];
        for (let frame = 0; frame < this.rowCount.get(slot); frame++) {
            const row = this.firstRow.get(slot) + frame;
            const index = Math.floor(row / this.blockRows);
            this.blocks[index] ??= new Block(this.blockRows);
            results.push(visit(this.blocks[index], row % this.blockRows, frame));
        }
        return results;
    }
}
