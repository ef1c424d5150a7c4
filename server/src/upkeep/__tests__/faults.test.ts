import { randomBytes } from 'node:crypto';
import { chmod, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { connectTo, signIn } from '../../../../testing/accounts';
import { ADMIN, createSandbox } from '../../../../testing/environment';
import { surviveKills } from '../../../../testing/kills';
import { assertNothingLost, keepUploading, untilMore } from '../../../../testing/ledger';
import { makeJpeg } from '../../../../testing/pictures';
import { gallery, spawnServer } from '../../../../testing/process';
import { exec } from '../../../../testing/tools';
import { packagePath } from '../../platform/package';

const hasServices = Boolean(process.env.GALLERY_TEST_S3_ENDPOINT);

// These spend most of their time waiting for leases to lapse, so they wait side by side.
test.concurrent('the server is killed in mid-import', async () => {
    const delays = fc.sample(fc.nat(700), { seed: 1, numRuns: 4 });
    expect(await surviveKills(delays)).toBeGreaterThan(3);
}, 240_000);

test.concurrent.skipIf(process.getuid?.() !== 0)(
    'the disk fills up (needs root, to mount one)',
    async ({ onTestFinished }) => {
        const sandbox = await createSandbox({ GALLERY_LOG_LEVEL: 'silent' });
        await exec('mount', ['-t', 'tmpfs', '-o', 'size=60m', 'tmpfs', sandbox.dataDir]);
        const server = await spawnServer(sandbox);
        onTestFinished(async () => {
            await server.stop();
            await exec('umount', ['--lazy', sandbox.dataDir]);
            await sandbox.remove();
        });
        const admin = await signIn(server.url, ADMIN);
        const ledger = new Map();
        const stopUploading = keepUploading(ledger, () => admin.api);
        await untilMore(ledger, 4);

        // To the last byte, while uploads and jobs are writing.
        const filler = join(sandbox.dataDir, 'filler');
        await expect(writeFile(filler, Buffer.alloc(70e6))).rejects.toMatchObject({
            code: 'ENOSPC',
        });
        await expect(
            admin.api.upload(await makeJpeg(), { fileName: 'a.jpg' })
        ).rejects.toMatchObject({ code: 'disk_full' });
        await stopUploading();
        expect(
            (await admin.api.assets.get({ id: [...ledger.keys()][0] })).byteSize
        ).toBeGreaterThan(0);
        await rm(filler);
        await assertNothingLost(ledger, admin);

        // Uploads alone stop at the reserve, where the rest still works.
        const big = async () =>
            admin.api.upload(Buffer.concat([await makeJpeg(), randomBytes(12e6)]), {
                fileName: 'big.jpg',
            });
        const ids = [];
        await expect(async () => {
            for (;;) ids.push((await big()).id);
        }).rejects.toMatchObject({ code: 'disk_full' });
        expect((await admin.api.admin.users()).freeBytes).toBeGreaterThan(15e6);
        const again = await signIn(server.url, ADMIN);
        for (const id of ids) await again.api.assets.trash({ id });
        await again.api.assets.purgeMany({ selection: { ids } });
        expect((await big()).isNew).toBe(true);
    },
    240_000
);

test.concurrent.skipIf(!hasServices)(
    'on two APIs and two workers, one of each is killed, and PostgreSQL and S3 stop and return',
    async ({ expect, onTestFinished }) => {
        const folder = await mkdtemp(join(tmpdir(), 'gallery-services-'));
        await chmod(folder, 0o755);
        const base = 24_000 + (process.pid % 500) * 10;
        const ports = { s3: base, postgres: base + 9 };
        const service = (action, name) =>
            exec('bash', [
                packagePath('.ci', 'service'),
                action,
                name,
                join(folder, name),
                String(ports[name]),
            ]);
        const servers = [];
        onTestFinished(async () => {
            await Promise.all(servers.map((server) => server.stop('SIGKILL')));
            await Promise.allSettled([service('stop', 's3'), service('stop', 'postgres')]);
            await rm(folder, { recursive: true, force: true, maxRetries: 5 });
        });
        await Promise.all([service('start', 's3'), service('start', 'postgres')]);
        const { env, dataDir } = await createSandbox(
            { GALLERY_LOG_LEVEL: 'silent' },
            `postgres://postgres@127.0.0.1:${ports.postgres}/postgres`,
            `http://127.0.0.1:${ports.s3}`
        );
        await rm(dataDir, { recursive: true });
        const start = (role, index) =>
            spawnServer({ env, dataDir: join(folder, `machine-${index}`) }, ['--role', role]);
        servers.push(...(await Promise.all(['api', 'api', 'worker', 'worker'].map(start))));
        const [apiA, apiB, workerA] = servers;

        const admin = await signIn(apiB.url, ADMIN);
        const clients = [apiA, apiB].map(({ url }) => connectTo(url)(() => admin.token));
        const leaving = await signIn(apiA.url, ADMIN);
        await connectTo(apiB.url)(() => leaving.token).accounts.signOut();
        await expect(leaving.api.accounts.me()).rejects.toMatchObject({ status: 401 });

        const ledger = new Map();
        let turn = 0;
        const stopUploading = keepUploading(ledger, () => clients[turn++ % 2], 200);
        onTestFinished(stopUploading);
        await untilMore(ledger, 6);
        const [firstId] = ledger.keys();
        const searchOn = async (client) =>
            (await client.search.find({ text: 'xylophone' })).assets.map(({ id }) => id);
        await expect.poll(async () => (await clients[0].timeline.page()).id).toContain(firstId);
        expect(await searchOn(clients[1])).toEqual([]);
        await clients[0].assets.edit({ id: firstId, description: 'A xylophone' });
        expect(await searchOn(clients[1])).toEqual([firstId]);
        const firstSync = await clients[0].sync.changes();

        await Promise.all([apiA.stop('SIGKILL'), workerA.stop('SIGKILL')]);
        await untilMore(ledger, 3);
        for (const name of ['postgres', 's3']) {
            await service('stop', name);
            await expect(
                admin.api.upload(await makeJpeg(), { fileName: 'a.jpg' })
            ).rejects.toMatchObject({ status: 503 });
            await service('start', name);
            await untilMore(ledger, 3);
        }
        await stopUploading();

        await assertNothingLost(ledger, admin);
        const later = await admin.api.sync.changes({ cursor: firstSync.cursor });
        expect([...firstSync.tiles.id, ...later.tiles.id]).toEqual(
            expect.arrayContaining([...ledger.keys()])
        );
        expect(await gallery(['check', '--data', join(folder, 'checker')], env)).toMatchObject({
            code: 0,
        });
    },
    400_000
);
