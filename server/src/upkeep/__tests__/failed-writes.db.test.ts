import { expect, test } from 'vitest';
import { signIn } from '../../../../testing/accounts';
import { ADMIN, createSandbox } from '../../../../testing/environment';
import { makeJpeg } from '../../../../testing/pictures';
import { startServer } from '../../commands/server';
import { readConfig } from '../../platform/config';
import { checkLibrary } from '../check';

/** Makes a step of every statement, and of the moments before and after each commit and file write. */
function injectFaults({ db, storage }) {
    const faults = { stepsLeft: Infinity };
    const step = () => {
        if (faults.stepsLeft-- === 0)
            throw Object.assign(new Error('Injected'), { code: 'ENOSPC' });
    };
    const around =
        (write) =>
        async (...args) => {
            step();
            const result = await write(...args);
            step();
            return result;
        };
    const eachStatement = {
        transformQuery({ node }) {
            step();
            return node;
        },
        transformResult: async ({ result }) => result,
    };
    const { write } = db;
    db.write = around((work) => write((tx) => work(tx.withPlugin(eachStatement))));
    for (const name of ['put', 'putFile', 'remove']) storage[name] = around(storage[name]);
    return faults;
}

test('each write step of upload, edit, delete and purge can fail, and the call be repeated', async () => {
    const sandbox = await createSandbox({ GALLERY_LOG_LEVEL: 'silent' });
    const { context, port, stop } = await startServer(
        readConfig({ data: sandbox.dataDir, port: 0, role: 'api' }, sandbox.env)
    );
    const { api } = await signIn(`http://127.0.0.1:${port}`, ADMIN);
    const faults = injectFaults(context);
    const { db } = context;

    async function listed() {
        const { id } = await api.upload(await makeJpeg(), { fileName: 'a.jpg' });
        await db.write((tx) =>
            tx.updateTable('assets').set({ status: 'ready' }).where('id', '=', id).execute()
        );
        return id;
    }
    const operations = {
        async upload() {
            const photo = await makeJpeg();
            return {
                act: () => api.upload(photo, { fileName: 'a.jpg' }),
                verify: ({ id }) =>
                    expect(api.assets.get({ id })).resolves.toMatchObject({
                        byteSize: photo.length,
                    }),
            };
        },
        async edit() {
            const id = await listed();
            const takenAt = '2001-02-03T04:05:06';
            return {
                act: () => api.assets.edit({ id, takenAt }),
                verify: () =>
                    expect(api.timeline.locate({ id })).resolves.toMatchObject({
                        day: '2001-02-03',
                    }),
            };
        },
        async trash() {
            const id = await listed();
            return {
                act: () => api.assets.trash({ id }),
                verify: () =>
                    expect(api.timeline.locate({ id })).rejects.toMatchObject({ status: 404 }),
            };
        },
        async purge() {
            const id = await listed();
            await api.assets.trash({ id });
            return {
                act: () => api.assets.purgeMany({ selection: { ids: [id] } }),
                verify: async () =>
                    expect((await checkLibrary(context, () => {})).strays.join()).not.toContain(id),
            };
        },
    };

    async function assertInvariants() {
        expect((await checkLibrary(context, () => {})).faulty).toEqual([]);
        const rows = await db.read.selectFrom('assets').selectAll().execute();
        const jobs = await db.read
            .selectFrom('jobs')
            .select('assetId')
            .where('name', '=', 'thumbnail')
            .execute();
        expect(jobs).toHaveLength(rows.length);
        const { counts } = await api.timeline.days();
        expect(counts.reduce((sum, count) => sum + count, 0)).toBe(
            rows.filter((row) => row.status === 'ready' && !row.deletedAt).length
        );
        expect((await api.admin.users()).users[0].usedBytes).toBe(
            rows.reduce((sum, row) => sum + row.byteSize, 0)
        );
    }

    for (const [name, prepare] of Object.entries(operations)) {
        let steps = 0;
        for (; ; steps++) {
            const { act, verify } = await prepare();
            faults.stepsLeft = steps;
            const failure = await act().then(
                () => undefined,
                (error) => error
            );
            faults.stepsLeft = Infinity;
            if (!failure) break;
            expect(failure, `${name}, step ${steps}`).toMatchObject({
                status: 507,
                message: "The server's disk is full",
            });
            await assertInvariants();
            await verify(await act());
        }
        expect(steps, name).toBeGreaterThan(3);
    }
    await stop();
    await sandbox.remove();
});
