import { DAY_MS } from '@gallery/api';
import { type Expression, type SqlBool, sql } from 'kysely';
import type { Context } from '../platform/context';
import { anyOf, type Database, type Transaction } from '../platform/database';
import { nextVersion } from '../platform/database/version';
import { changeAssets } from './changes';

const TRASH_DAYS = 30;
const BATCH = 1000;

/** Both halves of a Live Photo go in and out of the trash together. */
async function withCompanions(tx: Transaction, ids: string[]): Promise<string[]> {
    const companions = await tx
        .selectFrom('assets')
        .select('id')
        .where('companionOf', 'in', anyOf(ids))
        .execute();
    return [...ids, ...companions.map((row) => row.id)];
}

export async function trashAssets(tx: Transaction, ids: string[]): Promise<void> {
    await changeAssets(tx, await withCompanions(tx, ids), { deletedAt: Date.now() });
}

export async function restoreAssets(tx: Transaction, ids: string[]): Promise<void> {
    await changeAssets(tx, await withCompanions(tx, ids), { deletedAt: null });
}

/** Deletes the rows, and notes their files for `removeDoomedFiles`: no row outlives its file. */
export async function purgeAssets(tx: Transaction, ids: string[]): Promise<void> {
    const isPurged = sql<boolean>`id in ${anyOf(await withCompanions(tx, ids))}`;
    const version = sql.lit(await nextVersion(tx));
    await sql`insert into "purgedAssets" (id, "ownerId", checksum, version)
        select id, "ownerId", checksum, ${version} from assets where ${isPurged}`.execute(tx);
    for (const column of ['storageKey', 'thumbKey', 'previewKey', 'playbackKey']) {
        const key = sql.ref(column);
        await sql`insert into "doomedFiles" (key)
            select ${key} from assets where ${isPurged} and ${key} is not null
            on conflict do nothing`.execute(tx);
    }
    await tx.deleteFrom('assets').where(isPurged).execute();
}

export async function removeDoomedFiles({ db, storage }: Context): Promise<void> {
    for (;;) {
        const rows = await db.read.selectFrom('doomedFiles').select('key').limit(BATCH).execute();
        if (rows.length === 0) return;
        const keys = rows.map((row) => row.key);
        await storage.remove(keys);
        await db.write((tx) =>
            tx.deleteFrom('doomedFiles').where('key', 'in', anyOf(keys)).execute()
        );
    }
}

/** In batches, so that other writes get their turn. */
export async function purgeWhere(db: Database, condition: Expression<SqlBool>): Promise<void> {
    async function purgeBatch(tx: Transaction): Promise<number> {
        const rows = await tx
            .selectFrom('assets')
            .select('id')
            .where(condition)
            .limit(BATCH)
            .execute();
        const ids = rows.map((row) => row.id);
        if (ids.length > 0) await purgeAssets(tx, ids);
        return ids.length;
    }
    while ((await db.write(purgeBatch)) === BATCH);
}

export async function emptyOldTrash(context: Context): Promise<void> {
    await purgeWhere(context.db, sql`"deletedAt" < ${Date.now() - TRASH_DAYS * DAY_MS}`);
    await removeDoomedFiles(context);
}
