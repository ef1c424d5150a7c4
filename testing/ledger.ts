import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { assetPath, type Client } from '@gallery/api';
import { type Account, jobsDone } from './accounts';
import { makeJpeg } from './pictures';

/** The uploads that a server has acknowledged: the checksum of each asset id. */
export type Ledger = Map<string, string>;

/** Uploads new photos from two clients, through any failure, until the returned function is called. */
export function keepUploading(
    ledger: Ledger,
    client: () => Client,
    pauseMs = 20
): () => Promise<unknown> {
    let isStopped = false;
    const loops = [1, 2].map(async () => {
        while (!isStopped) {
            const photo = await makeJpeg();
            await client()
                .upload(photo, { fileName: 'a.jpg' })
                .then(
                    ({ id }) => ledger.set(id, hash('sha1', photo)),
                    () => {}
                );
            await sleep(pauseMs);
        }
    });
    return () => {
        isStopped = true;
        return Promise.all(loops);
    };
}

export async function untilMore(ledger: Ledger, count: number): Promise<void> {
    const wanted = ledger.size + count;
    while (ledger.size < wanted) await sleep(10);
}

/** Every job ends well by itself, and every acknowledged photo is listed, drawn and whole. */
export async function assertNothingLost(ledger: Ledger, admin: Account): Promise<void> {
    await jobsDone(admin);
    assert.deepEqual((await admin.api.admin.failures()).failures, []);
    assert.deepEqual(await admin.api.assets.progress(), { processing: 0 });
    for (const [id, checksum] of ledger) {
        const original = await (await admin.fetch(assetPath(id, 'original'))).arrayBuffer();
        assert.equal(hash('sha1', Buffer.from(original)), checksum);
        const thumbnail = await admin.fetch(assetPath(id, 'thumbnail'));
        assert.ok(thumbnail.ok && (await thumbnail.arrayBuffer()).byteLength > 0);
        await admin.api.timeline.locate({ id });
    }
}
