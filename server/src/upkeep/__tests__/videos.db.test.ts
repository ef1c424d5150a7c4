import { assetPath } from '@gallery/api';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import type { Account } from '../../../../testing/accounts';
import { createSandbox } from '../../../../testing/environment';
import { makeLivePhoto } from '../../../../testing/live-photo';
import { makeJpeg } from '../../../../testing/pictures';
import { gallery } from '../../../../testing/process';
import { serverForTests, startTestServer } from '../../../../testing/server';
import { makeVideo } from '../../../../testing/videos';
import { quadrants } from '../../media/__tests__/support';
import { readConfig } from '../../platform/config';
import { backUp } from '../backup';
import { checkLibrary } from '../check';
import { restore } from '../restore';

const server = serverForTests();
const quietly = () => {};

async function emptyPlace() {
    const sandbox = await createSandbox({}, '');
    onTestFinished(sandbox.remove);
    return sandbox;
}

/** Each item of a library, with the codecs that its playback file has. */
async function contents({ api, fetch }: Account) {
    const items = {};
    for (const id of (await api.timeline.page()).id) {
        const { originalFileName, isLive, takenAt } = await api.assets.get({ id });
        const video = Buffer.from(await (await fetch(assetPath(id, 'playback'))).arrayBuffer());
        const codecs = ['avcC', 'hvcC', 'mp4a'].filter((name) => video.includes(name));
        items[originalFileName] = { isLive, takenAt, codecs };
    }
    return items;
}

let [expected, hevcId] = [];
beforeAll(async () => {
    const frames = Array(5).fill(quadrants(64, 48));
    const [live, hevc] = [
        await makeLivePhoto(frames),
        await makeVideo({ frames, codec: 'libx265' }),
    ];
    const upload = (fileName, file) =>
        server.admin.api.upload(file, { fileName, fileCreatedAt: '2021-06-01T12:00:00+02:00' });
    await upload('live.jpg', live.still);
    await upload('live.mov', live.video);
    await upload('motion.jpg', Buffer.concat([await makeJpeg(), hevc]));
    await upload('plain.mp4', await makeVideo({ frames }));
    hevcId = (await upload('hevc.mp4', hevc)).id;
    await server.jobsDone();
    expected = await contents(server.admin);
    expect(expected).toMatchObject({
        'live.jpg': { isLive: true, codecs: ['avcC', 'mp4a'] },
        'motion.jpg': { isLive: true, codecs: ['avcC'] },
        'plain.mp4': { codecs: ['avcC'] },
        'hevc.mp4': { codecs: ['avcC'] },
    });
});

test('videos, Live Photos and motion photos leave in an export, and import as they were', async () => {
    const again = await server.addAccount();
    const { dataDir } = await emptyPlace();
    for (const [command, { email, password }] of [
        ['export', server.admin],
        ['import', again],
    ]) {
        const env = { GALLERY_EMAIL: email, GALLERY_PASSWORD: password };
        const { code, output } = await gallery([command, dataDir, '--server', server.url], env);
        expect(code, output).toBe(0);
    }
    await server.jobsDone();
    expect(await contents(again)).toEqual(expected);
    await server.admin.api.admin.deleteUser({ id: again.id });
});

test('they play again after a restore, also one whose copy was not yet made', async () => {
    const { context } = server;
    const whole = { total: 5, faulty: [], strays: [] };
    expect(await checkLibrary(context, quietly)).toEqual(whole);
    await context.db.write((tx) =>
        tx
            .updateTable('assets')
            .set((eb) => ({ playbackKey: eb.ref('storageKey') }))
            .where('id', '=', hevcId)
            .execute()
    );
    const [backup, other] = [await emptyPlace(), await emptyPlace()];
    await backUp(context, backup.dataDir, quietly);
    await restore(backup.dataDir, readConfig({ data: other.dataDir }, other.env), quietly);

    const restored = await startTestServer(other);
    onTestFinished(restored.stop);
    await restored.jobsDone();
    expect(await contents(restored.admin)).toEqual(expected);
    expect(await checkLibrary(restored.context, quietly)).toEqual(whole);
});
