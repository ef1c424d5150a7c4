import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import type { Database, Queries } from '../../platform/database';
import { currentVersion } from '../../platform/database/version';
import { type ContentsOf, followContents } from './contents';
import { type Following, followAssets, followVectors } from './follow';
import { Shelf } from './shelf';

/** Each gives a value that changes with every commit, whatever process made it. */
const COMMIT_STAMP = {
    sqlite: sql<object>`pragma data_version`,
    postgres: sql<object>`select cast(pg_current_snapshot() as text)`,
};

const REMEMBERED_MASK_BYTES = 8 * 2 ** 20;

/**
 * A copy in memory of what search needs, which follows the database. It only proposes candidates:
 * each result is read from the database, under the access rule.
 */
export interface Mirror {
    shelf: Shelf;
    /** Takes in all that has been committed, with the vectors of `model` alone. */
    refresh(model: string | undefined): Promise<void>;
    /** False until the first reading of the vectors is done. */
    hasVectors(): boolean;
    /** Keeps a read's result until the next commit. */
    remember<Result extends object>(
        key: string,
        read: (db: Queries) => Promise<Result>
    ): Promise<Result>;
    contentsOf: ContentsOf;
}

export function createMirror(db: Database, signal?: AbortSignal): Mirror {
    const shelf = new Shelf();
    const remembered = new LRUCache<string, object>({
        max: 100,
        maxSize: REMEMBERED_MASK_BYTES,
        sizeCalculation: (result) => (result instanceof Uint8Array ? result.length : 1),
    });
    const inTurn = pLimit(1);
    const seen = { stamp: '', assets: -1, vectors: -1 };
    // The first reading is of the whole library, and the later ones are of a few rows.
    const after = (since: number): Following => ({
        db: since < 0 ? db.scan : db.read,
        engine: db.engine,
        shelf,
        since,
        signal,
    });

    async function catchUp(model: string | undefined): Promise<void> {
        const stamp = JSON.stringify((await COMMIT_STAMP[db.engine].execute(db.read)).rows);
        if (stamp === seen.stamp && (!model || seen.vectors === seen.assets)) return;
        const version = await currentVersion(db.read);
        if (version > seen.assets) {
            await followAssets(after(seen.assets));
            seen.assets = version;
        }
        if (model && version > seen.vectors) {
            await followVectors(after(seen.vectors), model);
            seen.vectors = version;
        }
        remembered.clear();
        seen.stamp = stamp;
    }

    const remember: Mirror['remember'] = async (name, read) => {
        // A read that a commit overtakes is kept under the old stamp, where nobody looks.
        const key = seen.stamp + name;
        const result = remembered.get(key) ?? (await read(db.scan));
        remembered.set(key, result);
        return result as Awaited<ReturnType<typeof read>>;
    };

    return {
        shelf,
        refresh: (model) => inTurn(catchUp, model),
        hasVectors: () => seen.vectors >= 0,
        remember,
        contentsOf: followContents(db, shelf),
    };
}

/** Refreshes the mirror, and tells whether that ended within `ms`. It goes on if not. */
export const catchesUp = (
    mirror: Mirror,
    model: string | undefined,
    ms: number
): Promise<boolean> =>
    Promise.race([mirror.refresh(model).then(() => true), sleep(ms, false, { ref: false })]);
