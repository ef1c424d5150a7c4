import { searchRequest } from '@gallery/api';
import { expect, test } from 'vitest';
import { seedAssets } from '../../../../testing/seed';
import { serverForTests } from '../../../../testing/server';
import { find } from '../find';
import { createMirror } from '../mirror/mirror';
import { tileReader } from '../tiles';

const server = serverForTests();

const IN_LISBON = { city: 'Lisbon', takenAt: '2019-07-15T10:00:00' };

test('while the mirror fills, filters are answered, and a subject is told to wait', async () => {
    const anna = await server.addAccount();
    const [id] = await seedAssets(server.context, anna.id, [IN_LISBON, {}]);
    const { db } = server.context;
    const mirror = { ...createMirror(db), refresh: () => new Promise<void>(() => {}) };
    const searcher = { db, mirror, readTiles: tileReader(db.read) };
    const ask = (text: string) =>
        find(searcher, async () => undefined, anna.id, searchRequest.parse({ text }));

    expect(await ask('Lisbon 2019')).toMatchObject({ total: 1, assets: [{ id }] });
    expect(await ask('Lisbon videos')).toMatchObject({ total: 0, droppable: [1] });
    await expect(ask('tram')).rejects.toMatchObject({
        status: 409,
        message: 'Search is getting ready.',
    });
});

test("filters that are also an album's title or a description lead to those photos", async () => {
    const anna = await server.addAccount();
    const [located = '', inAlbum = '', described] = await seedAssets(server.context, anna.id, [
        IN_LISBON,
        {},
        { description: 'Souvenirs: Lisbon 1998' },
    ]);
    const { id } = await anna.api.albums.create({ title: 'Lisbon 2019' });
    const expectFound = (text: string, result: object) =>
        expect.poll(() => anna.api.search.find({ text })).toMatchObject(result);

    await anna.api.albums.addAssets({ id, selection: { ids: [located] } });
    await expectFound('Lisbon 2019', { isDated: true, total: 1, hasMoreAsWords: false });
    await anna.api.albums.addAssets({ id, selection: { ids: [inAlbum] } });
    await expectFound('Lisbon 2019', { isDated: true, total: 1, hasMoreAsWords: true });
    await expectFound('"Lisbon 2019"', { assets: [{ why: 'album' }, { why: 'album' }] });
    await expectFound('Lisbon 1998', { assets: [{ id: described, why: 'description' }] });
});

test('control characters get a result or a refusal', async () => {
    const anna = await server.addAccount();
    for (const text of ['a\0b', '"\0"', '\u202e\u200b', '\\ %_ \x1b']) {
        const body = JSON.stringify({ text });
        const headers = { 'content-type': 'application/json' };
        const answer = await anna.fetch('/api/search', { method: 'POST', headers, body });
        expect([200, 400]).toContain(answer.status);
    }
});
