import { setImmediate as breathe } from 'node:timers/promises';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Queries, Tables } from '../../platform/database';
import { MIRRORED, type Shelf } from './shelf';

const PAGE = 1000;

/** Sorts after every id. */
const LAST_ID = '~';

export interface Following {
    db: Queries;
    shelf: Shelf;
    /** The library's version up to which the shelf has all changes. */
    since: number;
    signal?: AbortSignal;
}

type Feed<Row> = SelectQueryBuilder<Tables, never, Row & { id: string; version: number }>;

async function readFeed<Row>(
    feed: Feed<Row>,
    idColumn: 'id' | 'assetId',
    { since, signal }: Following,
    take: (row: Row & { id: string }) => void
): Promise<void> {
    const id = sql.ref(idColumn);
    const pageAfter = (last: { version: number; id: string }) =>
        feed
            .where(sql<boolean>`(version, ${id}) > (${last.version}, ${last.id})`)
            .orderBy(sql`version`)
            .orderBy(id)
            .limit(PAGE)
            .execute();
    let rows = await pageAfter({ version: since, id: LAST_ID });
    for (;;) {
        signal?.throwIfAborted();
        const last = rows[PAGE - 1];
        const page = rows;
        // The database reads the next page while this one is taken in.
        const takePage = breathe().then(() => page.forEach(take));
        if (!last) return takePage;
        [rows] = await Promise.all([pageAfter(last), takePage]);
    }
}

/** Both tables keep their changes in order by owner. */
async function ownersWithChanges(db: Queries, table: 'assets' | 'purgedAssets', since: number) {
    const isChanged = sql<boolean>`(select max(version) from ${sql.table(table)}
        where "ownerId" = users.id) > ${since}`;
    return db.selectFrom('users').select('id').where(isChanged).execute();
}

/** Takes in the assets that have changed, and their writing. */
export async function followAssets(following: Following): Promise<void> {
    const { db, shelf, since } = following;
    for (const { id: ownerId } of await ownersWithChanges(db, 'assets', since)) {
        const assets = db
            .selectFrom('assets')
            .select(['id', 'version', ...MIRRORED])
            .where('ownerId', '=', ownerId);
        await readFeed(assets, 'id', following, (asset) =>
            shelf.put(Object.assign(asset, { ownerId }))
        );
    }
    for (const { id: ownerId } of await ownersWithChanges(db, 'purgedAssets', since)) {
        const purged = db
            .selectFrom('purgedAssets')
            .select(['id', 'version'])
            .where('ownerId', '=', ownerId);
        await readFeed(purged, 'id', following, ({ id }) => shelf.remove(id));
    }
    const writings = db
        .selectFrom('writings')
        .select(['assetId as id', 'version', 'text'])
        .where(sql<boolean>`text <> ''`);
    await readFeed(writings, 'assetId', following, ({ id, text }) =>
        shelf.words.text.set(shelf.slotOf(id), text)
    );
}

export function followVectors(following: Following, model: string): Promise<void> {
    const { db, shelf } = following;
    const embeddings = db
        .selectFrom('embeddings')
        .select(['assetId as id', 'version', 'frames'])
        .where('model', '=', model);
    return readFeed(embeddings, 'assetId', following, ({ id, frames }) =>
        shelf.matrix.set(shelf.slotOf(id), frames)
    );
}
