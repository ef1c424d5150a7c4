import { expect, test } from 'vitest';
import { describeContract } from '../../../../testing/contract';

const refused = (call: Promise<unknown>, status: number) =>
    expect(call).rejects.toMatchObject({ status });

describeContract('albums, spaces and links', (backend) => {
    const people = () =>
        Promise.all(['Anna', 'Ben', 'Cleo'].map((name) => backend.addAccount(name)));

    test('an album counts, covers and lists its photos, and its end deletes none', async () => {
        const anna = await backend.addAccount();
        const [older, newer, outside] = await backend.seed(anna, [
            { takenAt: '2024-03-03T10:00:00' },
            { takenAt: '2024-03-05T10:00:00' },
            { takenAt: '2024-03-07T10:00:00' },
        ]);
        const { albums, timeline, assets } = anna.api;
        await refused(albums.create({ title: ' ' }), 400);
        const { id } = await albums.create({ title: 'Trip' });
        const selection = { ids: [older], spans: [{ day: '2024-03-05' }] };
        expect(await albums.addAssets({ id, selection })).toEqual({ added: 2, skipped: 0 });
        expect(await albums.addAssets({ id, selection })).toEqual({ added: 0, skipped: 0 });
        await albums.rename({ id, title: '<b>Trip</b>' });
        expect((await albums.list()).albums).toMatchObject([
            { title: '<b>Trip</b>', count: 2, coverAssetId: newer, role: 'owner' },
        ]);
        await refused(anna.api.spaces.get({ id }), 404);

        const filter = { albumId: id };
        await assets.edit({ id: older, takenAt: '2024-03-05T11:00:00' });
        expect(await timeline.days({ filter })).toEqual({ days: ['2024-03-05'], counts: [2] });
        expect(await timeline.locate({ id: newer, filter })).toEqual({
            day: '2024-03-05',
            offset: 1,
        });
        await refused(timeline.locate({ id: outside, filter }), 404);
        await assets.trash({ id: older });
        expect(await albums.get({ id })).toMatchObject({ count: 1, coverAssetId: newer });
        await assets.restoreMany({ selection: { ids: [older] } });
        expect((await timeline.page({ filter })).id).toEqual([older, newer]);

        await albums.removeAssets({
            id,
            selection: { filter, spans: [{ day: '2024-03-05', count: 1 }] },
        });
        expect((await timeline.page({ filter })).id).toEqual([newer]);
        await albums.delete({ id });
        expect(await albums.list()).toEqual({ albums: [] });
        expect((await timeline.page()).id).toHaveLength(3);
    });

    test.each(['albums', 'spaces'] as const)('in %s, each role does what it may', async (group) => {
        const [anna, ben, cleo] = await people();
        const [[annas], [bens, bensOther], [cleos]] = await Promise.all([
            backend.seed(anna, [{}]),
            backend.seed(ben, [{}, {}]),
            backend.seed(cleo, [{}]),
        ]);
        const { id } = await anna.api[group].create({ title: 'Family', name: 'Family' });
        const these = (...ids: string[]) => ({ id, selection: { ids } });
        await anna.api[group].setMember({ id, userId: ben.id, role: 'editor' });
        await anna.api[group].setMember({ id, userId: cleo.id, role: 'viewer' });
        await anna.api[group].addAssets(these(annas));

        await refused(cleo.api[group].addAssets(these(cleos)), 403);
        await refused(ben.api[group].addAssets(these(annas)), 403);
        expect(await ben.api[group].addAssets(these(bens, bensOther, cleos))).toEqual({
            added: 2,
            skipped: 1,
        });
        await refused(ben.api[group].removeAssets(these(annas)), 403);
        expect(await ben.api[group].removeAssets(these(annas, bensOther))).toEqual({
            removed: 1,
            skipped: 1,
        });
        await ben.api[group].addAssets(these(bensOther));
        expect(await anna.api[group].removeAssets(these(bensOther))).toEqual({
            removed: 1,
            skipped: 0,
        });
        const all = await cleo.api.timeline.page({ filter: { scope: 'all' } });
        expect(all.id.toSorted()).toEqual([annas, bens, cleos].toSorted());

        await refused(anna.api[group].removeMember({ id, userId: anna.id }), 409);
        await refused(anna.api[group].setMember({ id, userId: anna.id, role: 'viewer' }), 409);
        await ben.api[group].removeMember({ id, userId: ben.id });
        expect(await cleo.api[group].get({ id })).toMatchObject({
            role: 'viewer',
            count: 1,
            members: [{ name: 'Anna', role: 'owner' }, { name: 'Cleo' }],
        });
        await refused(cleo.api.assets.get({ id: bens }), 404);
        await refused(ben.api.assets.get({ id: annas }), 404);
    });

    test('of two owners who leave at once, one stays', async () => {
        const [anna, ben] = await people();
        const { id } = await anna.api.spaces.create({ name: 'Family' });
        await anna.api.spaces.setMember({ id, userId: ben.id, role: 'owner' });
        const tries = await Promise.allSettled(
            [anna, ben].map(({ api, id: userId }) => api.spaces.removeMember({ id, userId }))
        );
        expect(tries.map((each) => each.status).toSorted()).toEqual(['fulfilled', 'rejected']);
    });

    test('activity tells who did what, in pages, and nothing of a trashed photo', async () => {
        const [anna, ben, cleo] = await people();
        const [assetId, outside] = await backend.seed(anna, [{}, {}]);
        const { id } = await anna.api.spaces.create({ name: 'Family' });
        await anna.api.spaces.addAssets({ id, selection: { ids: [assetId] } });
        for (const { id: userId } of [ben, cleo])
            await anna.api.spaces.setMember({ id, userId, role: 'viewer' });
        const { spaces } = ben.api;
        await Promise.all([1, 2].map(() => spaces.like({ id, assetId, isLiked: true })));
        await spaces.comment({ id, assetId, text: 'Lovely' });
        const { id: commentId } = await spaces.comment({ id, text: 'Hello' });
        await refused(spaces.comment({ id, assetId: outside, text: 'Peek' }), 404);
        expect(await spaces.reactions({ id, assetId })).toEqual({
            likes: 1,
            comments: 1,
            isLiked: true,
        });

        const first = await spaces.activity({ id, limit: 3 });
        expect(first.activities).toMatchObject([
            { type: 'comment', userName: 'Ben', text: 'Hello', assetId: null },
            { type: 'comment', text: 'Lovely', assetId },
            { type: 'like', assetId },
        ]);
        expect(await spaces.activity({ id, limit: 3, before: first.next ?? 0 })).toMatchObject({
            activities: [
                { userName: 'Cleo' },
                { type: 'memberJoined' },
                { type: 'added', count: 1 },
            ],
            next: null,
        });
        await spaces.like({ id, assetId, isLiked: false });
        expect((await spaces.activity({ id, assetId })).activities).toMatchObject([
            { text: 'Lovely' },
        ]);

        await refused(cleo.api.spaces.deleteComment({ id, commentId }), 403);
        await anna.api.spaces.deleteComment({ id, commentId });
        await anna.api.assets.trash({ id: assetId });
        expect(JSON.stringify(await spaces.activity({ id }))).not.toMatch(
            new RegExp(`${assetId}|Lovely|Hello`)
        );
    });

    test("links are listed and revoked, and hold only their maker's photos", async () => {
        const [anna, ben] = await people();
        const [[annas], [bens]] = await Promise.all([
            backend.seed(anna, [{}]),
            backend.seed(ben, [{}]),
        ]);
        const { albums, links } = anna.api;
        const { id: albumId } = await albums.create({ title: 'Trip' });
        await albums.setMember({ id: albumId, userId: ben.id, role: 'editor' });
        await albums.addAssets({ id: albumId, selection: { ids: [annas] } });
        await ben.api.albums.addAssets({ id: albumId, selection: { ids: [bens] } });

        await refused(links.create({ assetIds: [annas, bens] }), 403);
        await refused(ben.api.links.create({ albumId }), 403);
        await refused(links.create({ assetIds: [annas], password: '12345' }), 400);
        await refused(links.create({ assetIds: [annas], albumId }), 400);
        await refused(links.create({ selection: {} }), 400);
        const plain = await links.create({ assetIds: [annas] });
        expect(plain).toMatchObject({
            count: 1,
            expiresAt: null,
            allowDownload: false,
            hasPassword: false,
        });
        expect(plain.url).toMatch(/\/s\/[\w-]{32}$/);
        const ofAlbum = await links.create({
            albumId,
            password: '123456',
            expiresAt: '2999-01-01T01:00:00+01:00',
        });
        expect(ofAlbum).toMatchObject({
            title: 'Trip',
            count: 1,
            coverAssetId: annas,
            hasPassword: true,
            expiresAt: '2999-01-01T00:00:00.000Z',
        });
        await links.revoke({ id: plain.id });
        expect(await links.list()).toEqual({ links: [ofAlbum] });
        await albums.delete({ id: albumId });
        expect(await links.list()).toEqual({ links: [] });
    });
});
