import { sql } from 'kysely';
import type { Transaction } from '../platform/database';

/** For a library that has only its originals. Jobs that read pictures wait until they are made again. */
export async function queueAllPictures(tx: Transaction): Promise<void> {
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
