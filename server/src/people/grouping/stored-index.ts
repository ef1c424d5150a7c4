import { sql } from 'kysely';
import { FACE_BYTES, fromStored } from '../../models/faces/embedding';
import type { Database, Queries } from '../../platform/database';
import { type Face, FaceIndex } from './face-index';

/** Few enough that other requests barely wait. */
const ROWS_PER_READ = 500;

export interface StoredIndex {
    faces: FaceIndex;
    /** It holds every face that was placed up to this version. */
    version: number;
}

export const emptyIndex = (): StoredIndex => ({ faces: new FaceIndex(), version: 0 });

export const selectFaces = (db: Queries, model: string) =>
    db
        .selectFrom('faces')
        .select(['id', 'assetId', 'clarity', 'groupId', 'personId', 'version'])
        .select(sql<Uint8Array>`substr(embedding, 1, ${sql.lit(FACE_BYTES)})`.as('embedding'))
        .where('model', '=', model);

export const toFace = (row: Omit<Face, 'vector'> & { embedding: Uint8Array }): Face => ({
    id: row.id,
    assetId: row.assetId,
    clarity: row.clarity,
    vector: fromStored(row.embedding),
});

export async function lastPlacing(db: Queries, ownerId: string): Promise<number> {
    const { version } = await db
        .selectFrom('faces')
        .select((eb) => eb.fn.max('version').as('version'))
        .where('ownerId', '=', ownerId)
        .executeTakeFirstOrThrow();
    return version ?? 0;
}

/** Reads what any process has placed since. Deleted faces linger until the index is made anew. */
export async function catchUp(
    db: Database,
    index: StoredIndex,
    ownerId: string,
    model: string
): Promise<void> {
    const version = await lastPlacing(db.read, ownerId);
    let after = sql<boolean>`version > ${index.version}`;
    for (let isMore = version > index.version; isMore; ) {
        const rows = await selectFaces(index.version === 0 ? db.scan : db.read, model)
            .where('ownerId', '=', ownerId)
            .where(after)
            .orderBy('version')
            .orderBy('id')
            .limit(ROWS_PER_READ)
            .execute();
        for (const row of rows) index.faces.put(toFace(row), row);
        const last = rows.at(-1);
        after = sql`(version, id) > (${last?.version}, ${last?.id})`;
        isMore = rows.length === ROWS_PER_READ;
    }
    index.version = version;
}
