import { existsSync } from 'node:fs';
import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { hasUsers } from '../accounts/users';
import type { Config } from '../platform/config';
import { type Database, openDatabase, sqlitePath, type Transaction } from '../platform/database';
import { loadSnapshot } from '../platform/database/snapshot';
import { Problem } from '../platform/problem';
import { openStorage } from '../platform/storage';
import { readMarker, writeMarker } from '../platform/storage/marker';
import { asBackup, isBackup, openFiles } from './folders';
import { copyOriginal, type Faulty, findFaults, type OnProgress, verify } from './originals';

const serverIdOf = async (db: Database): Promise<string> =>
    (await db.read.selectFrom('library').select('serverId').executeTakeFirstOrThrow()).serverId;

/** A backup holds only originals. Jobs that read the pictures wait until they are made again. */
async function queuePictures(tx: Transaction): Promise<void> {
    await sql`insert into jobs ("assetId", name, state, priority)
        select id, 'thumbnail', 'queued', "takenAt" from assets where "thumbKey" is not null
        on conflict ("assetId", name) do update set state = 'queued', attempts = 0, "notBefore" = 0`.execute(
        tx
    );
    await sql`update jobs set state = 'waiting', lease = null, "notBefore" = 0
        where name in ('smartSearch', 'faceDetect', 'textReading') and state in ('queued', 'active')
        and "assetId" in (select "assetId" from jobs where name = 'thumbnail' and state <> 'failed')`.execute(
        tx
    );
    await sql`delete from jobs where name = 'playback'`.execute(tx);
    // A still plays its companion's original again. Without a key, the thumbnail job cuts out a
    // motion photo's clip again, and queues a copy of each video that needs one.
    const companion = sql`from assets as video where video."companionOf" = assets.id`;
    await sql`update assets set "playbackKey" = (select min("storageKey") ${companion}),
        "isLive" = case when exists (select 1 ${companion}) then 1 else 0 end
        where "playbackKey" is not null`.execute(tx);
}

/** Rows about files in passing. A clip that was doomed would be removed after it is cut out again. */
async function forgetPassingFiles(tx: Transaction): Promise<void> {
    await tx.deleteFrom('doomedFiles').where('key', 'like', 'playback/%').execute();
    await tx.deleteFrom('uploads').where('assetId', 'is', null).execute();
}

/**
 * Makes a library from a backup, in the database and storage that `config` names. The rows go in
 * last and at once, so a restore that is cut short can simply be run again.
 */
export async function restore(
    folder: string,
    config: Config,
    onProgress: OnProgress
): Promise<{ total: number; faulty: Faulty[] }> {
    if (!isBackup(folder) || !existsSync(sqlitePath(folder))) {
        throw new Problem(`There is no finished backup in ${folder}.`);
    }
    const target = await openFiles(config);
    const db = await openDatabase(config);
    const draftDir = await mkdtemp(join(target.scratchDir, 'database-'));
    let snapshot: Database | undefined;
    try {
        if (await hasUsers(db.read)) {
            throw new Problem(
                'A library is already there. Restore into a new folder, with an empty database.'
            );
        }
        // A copy, since opening it may upgrade it, and the backup must stay as it is.
        await copyFile(sqlitePath(folder), sqlitePath(draftDir));
        snapshot = await openDatabase({ dataDir: draftDir });
        const serverId = await serverIdOf(snapshot);
        const marked = await readMarker(target.storage);
        if (marked && marked !== serverId && marked !== (await serverIdOf(db))) {
            throw new Problem(`${target.storage.location} holds the files of another library.`);
        }

        const source = await openStorage(asBackup(config, folder), target.scratchDir);
        const result = await findFaults(
            snapshot.read,
            onProgress,
            async (original) =>
                (await verify(target.storage, original)) && copyOriginal(source, target, original)
        );
        await writeMarker(target.storage, serverId);
        await snapshot.write(queuePictures);
        await snapshot.write(forgetPassingFiles);
        await loadSnapshot(snapshot, db);
        return result;
    } finally {
        await snapshot?.close();
        await db.close();
        await rm(draftDir, { recursive: true, force: true });
    }
}
