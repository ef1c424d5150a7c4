import { EventEmitter, once } from 'node:events';
import { mkdir, readdir, symlink } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { jobsDone, signIn } from '../../../../testing/accounts';
import { ADMIN, createSandbox, MODELS_DIR } from '../../../../testing/environment';
import { mockServer } from '../../../../testing/loopback';
import { readPhoto } from '../../../../testing/photos';
import { spawnServer } from '../../../../testing/process';
import { ensureSmallModel } from '../../../../testing/search-model';

const RECEIPT = `<svg xmlns="http://www.w3.org/2000/svg" width="700" height="300">
    <rect width="700" height="300" fill="white"/>
    <g font-family="sans-serif" font-size="40">
        <text x="40" y="90">Harbour Bakery receipt</text>
        <text x="40" y="160">Marzipan loaf and coffee</text>
        <text x="40" y="230">Total 12.80</text>
    </g></svg>`;

test('with no setting and a hub that refuses clip, `small` finds photos and their writing', async () => {
    await ensureSmallModel();
    const asked: (string | undefined)[] = [];
    const gate = new EventEmitter();
    const released = once(gate, 'open');
    const hub = await mockServer(async ({ url }, response) => {
        asked.push(url);
        await released;
        response.writeHead(403).end();
    });
    const sandbox = await createSandbox();
    onTestFinished(sandbox.remove);
    const [home, models] = [join(sandbox.dataDir, 'home'), join(sandbox.dataDir, 'models')];
    await Promise.all([mkdir(home), mkdir(models)]);
    await symlink(join(MODELS_DIR, 'small'), join(models, 'small'));
    Object.assign(sandbox.env, {
        GALLERY_SEARCH_MODEL: '',
        GALLERY_MODELS: models,
        HF_ENDPOINT: hub.url,
        NO_PROXY: '127.0.0.1',
        HOME: home,
        XDG_CACHE_HOME: home,
        ORT_DISABLE_TELEMETRY: '',
    });
    const server = await spawnServer(sandbox);
    onTestFinished(() => server.stop());
    const owner = await signIn(server.url, ADMIN);
    const { search } = owner.api;

    const files = {
        beach: readPhoto('beach'),
        dogs: readPhoto('dogs'),
        fig: readPhoto('fig'),
        receipt: await sharp(Buffer.from(RECEIPT)).png().toBuffer(),
    };
    const names = new Map<string, string>();
    for (const [name, file] of Object.entries(files)) {
        const answer = await owner.fetch(`/api/assets?fileName=${names.size}`, {
            method: 'POST',
            body: new Uint8Array(file),
        });
        names.set(((await answer.json()) as { id: string }).id, name);
    }
    await jobsDone(owner, ['thumbnail']);
    expect(await search.status()).toMatchObject({
        state: 'downloading',
        model: 'clip',
        indexingLeft: 4,
    });
    expect(await search.find({ text: 'beach' })).toMatchObject({ assets: [], isWordsOnly: true });
    expect((await search.find({ text: '' })).total).toBe(4);

    gate.emit('open');
    await jobsDone(owner);
    expect(await search.status()).toMatchObject({
        state: 'ready',
        model: 'small',
        isSteppedDown: true,
        indexingLeft: 0,
    });
    const { queues } = await owner.api.admin.jobs();
    expect(queues.find(({ name }) => name === 'smartSearch')?.notice).toContain(
        'refused the model clip'
    );
    const found = async (text: string) =>
        (await search.find({ text })).assets.map(({ id, why }) => `${names.get(id)} ${why}`);
    expect(await found('beach')).toEqual(['beach picture']);
    expect(await found('two brown dogs with long ears')).toEqual(['dogs picture']);
    expect(await found('airplane')).toEqual([]);
    expect(await found('MÁRZIPAN')).toContain('receipt text');

    expect(asked).toHaveLength(1);
    // With its telemetry on, onnxruntime leaves a device id and a queue of events here.
    expect((await readdir(home)).filter((name) => name !== 'fontconfig')).toEqual([]);
});
