import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createSandbox } from '../../../../testing/environment';
import { openPostgres } from '../database/postgres';
import { openSqlite } from '../database/sqlite';
import { isOutage } from '../outage';

const postgres = process.env.GALLERY_TEST_OTHER_DATABASE_URL;
const ask = (tx) => sql`select 1`.execute(tx);

test('when its thread cannot open SQLite, or dies, one write fails whole and the next works', async () => {
    const { dataDir, remove } = await createSandbox();
    const db = openSqlite(join(dataDir, 'later', 'a.sqlite'));
    onTestFinished(() => db.close().then(remove));
    const sent = vi.spyOn(Worker.prototype, 'postMessage');
    await expect(db.write(ask)).rejects.toThrow('directory does not exist');
    await mkdir(join(dataDir, 'later'));
    await db.write((tx) => sql`create table notes (text)`.execute(tx));

    const note = (tx) => sql`insert into notes values ('a')`.execute(tx);
    const cut = db.write(async (tx) => {
        await note(tx);
        await sent.mock.contexts.at(-1).terminate();
        await note(tx);
    });
    await expect(cut).rejects.toThrow('thread ended');
    await db.write(note);
    expect((await sql`select * from notes`.execute(db.scan)).rows).toHaveLength(1);
});

test('scans that come together get threads of their own, and one after another shares one', async () => {
    const { dataDir, remove } = await createSandbox();
    const db = openSqlite(join(dataDir, 'a.sqlite'));
    onTestFinished(() => db.close().then(remove));
    const sent = vi.spyOn(Worker.prototype, 'postMessage').mockClear();
    const threads = () => new Set(sent.mock.contexts).size;
    await ask(db.scan);
    await ask(db.scan);
    expect(threads()).toBe(1);
    await Promise.all(Array.from({ length: 10 }, () => ask(db.scan)));
    expect(threads()).toBe(3);
});

test.skipIf(!postgres)(
    'a slow PostgreSQL is waited for, and a silent one is an outage',
    async () => {
        const sandbox = await createSandbox({}, postgres, '');
        const url = new URL(sandbox.env.GALLERY_DATABASE_URL);
        const { hostname, port } = url;
        let isSilent = false;
        const relay = createServer((near) => {
            const far = connect(Number(port), hostname);
            for (const [from, to] of [
                [near, far],
                [far, near],
            ]) {
                from.on('data', (bytes) => isSilent || to.write(bytes));
                from.on('error', () => {}).on('close', () => to.destroy());
            }
        }).listen(0, '127.0.0.1');
        await once(relay, 'listening');
        url.host = `127.0.0.1:${relay.address().port}`;
        const db = openPostgres(url.href, 2000);
        onTestFinished(async () => {
            await db.close();
            relay.close();
            await sandbox.remove();
        });

        await db.write((tx) => sql`select pg_sleep(4.3)`.execute(tx));
        const cut = db.write((tx) => {
            isSilent = true;
            return ask(tx);
        });
        expect(isOutage(await cut.catch((error) => error))).toBe(true);
        isSilent = false;
        await db.write(ask);
    }
);
