import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { momentPath, type SearchRequest } from '@gallery/api';
import sharp from 'sharp';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { type Account, signIn } from '../../../../testing/accounts';
import { ADMIN, createSandbox } from '../../../../testing/environment';
import { seedPerson } from '../../../../testing/people';
import { makeJpeg } from '../../../../testing/pictures';
import { spawnServer } from '../../../../testing/process';
import { searchReady } from '../../../../testing/search-model';
import { type Seed, seedAssets } from '../../../../testing/seed';
import { serverForTests, startTestServer } from '../../../../testing/server';
import { makeVideo } from '../../../../testing/videos';
import { toUnitLength, weightedSum } from '../../models/vectors';
import { saveFrames, saveWritings } from '../stored';
import { writeColourModel } from './colours';

const modelsDir = mkdtempSync(join(tmpdir(), 'gallery-models-'));
const settings = { GALLERY_SEARCH_MODEL: 'clip', GALLERY_MODELS: modelsDir };
let [red, green, blue] = [] as unknown as Awaited<ReturnType<typeof writeColourModel>>;
beforeAll(async () => {
    [red, green, blue] = await writeColourModel(modelsDir, 'clip', 1);
    await writeColourModel(modelsDir, 'clip-multilingual', 2);
    return () => rm(modelsDir, { recursive: true });
});
const server = serverForTests(settings);
beforeAll(() => searchReady(server.admin));

const blend = (main: Float32Array, share: number, other: Float32Array) =>
    toUnitLength(
        weightedSum([
            [1, main],
            [share, other],
        ])
    );

/** Assets that are already indexed, each with the given vector. */
async function seedSeen(owner: Account, seeds: [Float32Array, Seed?][]): Promise<string[]> {
    const ids = await seedAssets(
        server.context,
        owner.id,
        seeds.map(([, seed]) => seed ?? {})
    );
    const rows = seeds.map(([vector], at) => ({
        assetId: ids[at] as string,
        frames: [{ vector, second: 0, mean: 0, deviation: 0.1 }],
    }));
    await server.context.db.write((tx) => saveFrames(tx, 'clip', rows));
    return ids;
}

async function upload({ fetch }: Account, body: Buffer): Promise<string> {
    const answer = await fetch('/api/assets?fileName=file', {
        method: 'POST',
        body: new Uint8Array(body),
    });
    return ((await answer.json()) as { id: string }).id;
}

const found = async ({ api }: Account, request: Partial<SearchRequest>) =>
    (await api.search.find(request)).assets.map(({ id, why }) => [id, why]);

test('ranks by cosine, ends honestly, and shows the closest on request', async () => {
    const anna = await server.addAccount();
    const [faint, second, first, other] = await seedSeen(anna, [
        [blend(green, 0.3, red)],
        [blend(red, 0.3, green)],
        [red],
        [green],
    ]);
    const matches = [
        [first, 'picture'],
        [second, 'picture'],
    ];
    expect(await found(anna, { text: 'red' })).toEqual(matches);
    expect(await found(anna, { text: 'red', closest: true })).toEqual([
        ...matches,
        [faint, 'closest'],
        [other, 'closest'],
    ]);
    expect(await anna.api.search.find({ text: 'blue' })).toMatchObject({
        assets: [],
        hasCloser: true,
    });
    expect((await found(anna, { like: other })).map(([id]) => id)).toEqual([faint, second, first]);
});

test('a subject of two parts needs both', async () => {
    const anna = await server.addAccount();
    const [, both] = await seedSeen(anna, [[red], [blend(red, 0.8, green)], [green]]);
    expect(await found(anna, { text: 'red on green' })).toEqual([[both, 'picture']]);
    expect(await found(anna, { text: 'red with blue' })).toEqual([]);
});

test('filters before the limit, and drops what the sentence does not want', async () => {
    const anna = await server.addAccount();
    const crowd = Array.from({ length: 300 }, (): [Float32Array] => [red]);
    const lisbon = { city: 'Lisbon', country: 'Portugal' };
    const [plain, mixed, peopled = ''] = await seedSeen(anna, [
        [blend(red, 0.3, blue), lisbon],
        [blend(red, 0.5, green), lisbon],
        [blend(red, 0.4, blue), lisbon],
        [green, lisbon],
        ...crowd,
    ]);
    await seedPerson(server.context, anna.id, '', [peopled]);
    const idsOf = async (text: string) => (await found(anna, { text })).map(([id]) => id);
    expect(await anna.api.search.find({ text: 'red' })).toMatchObject({
        total: 200,
        isLimited: true,
        hasCloser: false,
    });
    expect(await idsOf('red in Lisbon')).toEqual([plain, peopled, mixed]);
    expect(await idsOf('red without green in Lisbon')).toEqual([plain, peopled]);
    expect(await idsOf('red without people in Lisbon')).toEqual([plain, mixed]);
    expect(await anna.api.search.find({ text: 'green not in Lisbon' })).toMatchObject({
        assets: [],
        droppable: [0],
    });
});

test('what the user wrote comes first; writing and cameras bury no photo, nor are they buried', async () => {
    const anna = await server.addAccount();
    const [described, filed = '', receipt = '', camera, picture] = await seedSeen(anna, [
        [blue, { description: 'The red one' }],
        [blue],
        [blue],
        [blue, { make: 'RED', model: 'Komodo' }],
        [red],
    ]);
    const album = await anna.api.albums.create({ title: 'Red Rock 2019' });
    await anna.api.albums.addAssets({ id: album.id, selection: { ids: [filed] } });
    await server.context.db.write((tx) =>
        saveWritings(tx, [{ assetId: receipt, text: 'RED WINE 9.50' }])
    );
    expect(await found(anna, { text: 'red' })).toEqual([
        [described, 'description'],
        [filed, 'album'],
        [picture, 'picture'],
        [receipt, 'text'],
        [camera, 'camera'],
    ]);
    expect((await found(anna, { text: '"red wine"' }))[0]).toEqual([receipt, 'text']);
    expect((await found(anna, { text: 'red komodo' }))[0]).toEqual([camera, 'camera']);
    expect(await found(anna, { text: 'Red Rock 2019' })).toEqual([[filed, 'album']]);
    await anna.api.albums.rename({ id: album.id, title: 'Summer 2019' });
    expect(await found(anna, { text: 'summer 2019' })).toEqual([[filed, 'album']]);

    await seedSeen(
        anna,
        Array.from({ length: 250 }, () => [red])
    );
    const crowded = await found(anna, { text: 'red' });
    expect([crowded.length, crowded.at(-1)]).toEqual([200, [receipt, 'text']]);
});

test('finds what is shared for just as long as it is shared', async () => {
    const [anna, ben] = [await server.addAccount(), await server.addAccount('Ben')];
    const [inAlbum = '', inSpace = '', kept = ''] = await seedSeen(anna, [
        [red],
        [blend(red, 0.2, blue)],
        [red],
    ]);
    const album = await anna.api.albums.create({ title: 'Ours' });
    const secret = await anna.api.albums.create({ title: 'Secret' });
    const space = await anna.api.spaces.create({ name: 'Family' });
    await anna.api.albums.addAssets({ id: album.id, selection: { ids: [inAlbum] } });
    await anna.api.albums.addAssets({ id: secret.id, selection: { ids: [inAlbum, kept] } });
    await anna.api.spaces.addAssets({ id: space.id, selection: { ids: [inSpace] } });
    const seen = async (text = 'red') => (await found(ben, { text })).map(([id]) => id);
    expect(await seen()).toEqual([]);

    await anna.api.albums.setMember({ id: album.id, userId: ben.id, role: 'viewer' });
    await anna.api.spaces.setMember({ id: space.id, userId: ben.id, role: 'viewer' });
    expect([await seen(), await seen('ours'), await seen('secret')]).toEqual([
        [inAlbum, inSpace],
        [inAlbum],
        [],
    ]);
    await anna.api.assets.trash({ id: inSpace });
    expect(await seen()).toEqual([inAlbum]);
    await anna.api.albums.removeMember({ id: album.id, userId: ben.id });
    expect([await seen(), await seen('ours'), await seen('')]).toEqual([[], [], []]);
});

test('a video is found once, at the moment that shows the subject', async () => {
    const anna = await server.addAccount();
    const frame = (rgb: number[]) => ({
        width: 64,
        height: 48,
        channels: 3 as const,
        data: Buffer.alloc(64 * 48 * 3, Buffer.from(rgb)),
    });
    const frames = [...Array(12).fill(frame([255, 0, 0])), ...Array(6).fill(frame([0, 0, 255]))];
    const id = await upload(anna, await makeVideo({ frames, framesPerSec: 2 }));
    await server.jobsDone(['smartSearch']);
    const momentOf = async (text: string): Promise<number> => {
        const { assets } = await anna.api.search.find({ text });
        expect(assets.map((hit) => hit.id)).toEqual([id]);
        return assets[0]?.momentSec ?? Number.NaN;
    };
    expect(await momentOf('red')).toBeLessThan(6);
    const later = await momentOf('blue');
    expect(later).toBeGreaterThanOrEqual(6);

    const picture = await (await anna.fetch(momentPath(id, later))).arrayBuffer();
    expect((await sharp(picture).stats()).dominant.b).toBeGreaterThan(200);
    expect((await server.admin.fetch(momentPath(id, later))).status).toBe(404);
});

test("another model indexes again, and never searches the old one's vectors", async () => {
    const sandbox = await createSandbox(settings);
    onTestFinished(sandbox.remove);
    const before = await startTestServer(sandbox);
    const id = await upload(before.admin, await makeJpeg({ color: '#ff0000' }));
    await before.jobsDone(['smartSearch']);
    expect(await found(before.admin, { text: 'red' })).toEqual([[id, 'picture']]);
    await before.stop();

    sandbox.env.GALLERY_SEARCH_MODEL = 'clip-multilingual';
    const api = await spawnServer(sandbox, ['--role', 'api']);
    onTestFinished(() => api.stop());
    const owner = await signIn(api.url, ADMIN);
    await searchReady(owner);
    expect(await owner.api.search.find({ text: 'red', closest: true })).toMatchObject({
        assets: [],
        isWordsOnly: false,
    });
    await expect(owner.api.search.find({ like: id })).rejects.toThrow('not indexed yet');
    await owner.api.admin.runJobs({ name: 'smartSearch', which: 'missing' });
    expect(await owner.api.search.status()).toMatchObject({
        model: 'clip-multilingual',
        indexingLeft: 1,
    });

    const worker = await spawnServer(sandbox, ['--role', 'worker']);
    onTestFinished(() => worker.stop());
    await expect.poll(() => found(owner, { text: 'red' })).toEqual([[id, 'picture']]);
    expect((await owner.api.search.status()).indexingLeft).toBe(0);
});
