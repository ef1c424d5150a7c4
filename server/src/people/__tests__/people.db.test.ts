import { expect, test } from 'vitest';
import { seedPerson } from '../../../../testing/people';
import { seedAssets } from '../../../../testing/seed';
import { serverForTests } from '../../../../testing/server';

const server = serverForTests();

test('counts and covers follow merges and the trash', async () => {
    const { id: ownerId, api } = await server.addAccount();
    const [both, second, third] = await seedAssets(server.context, ownerId, [{}, {}, {}]);
    const kept = await seedPerson(server.context, ownerId, '', [both, both, second]);
    const other = await seedPerson(server.context, ownerId, 'Cleo', [both, third]);
    expect((await api.people.list()).people).toMatchObject([
        { id: other, photoCount: 2 },
        { id: kept, photoCount: 2 },
    ]);
    const merged = await api.people.merge({ id: kept, otherId: other });
    expect(merged).toMatchObject({ id: kept, name: 'Cleo', photoCount: 3 });
    expect((await api.timeline.page({ filter: { people: [[kept]] } })).id).toHaveLength(3);

    await api.assets.trashMany({ selection: { ids: [both, second] } });
    await api.assets.purgeMany({ selection: { ids: [both] } });
    const [{ id: coverFaceId }] = (await api.assets.get({ id: third })).faces;
    expect((await api.people.list()).people).toMatchObject([{ photoCount: 1, coverFaceId }]);
    await api.assets.trash({ id: third });
    expect((await api.people.list()).people).toEqual([]);
    await api.assets.restoreMany({ selection: { ids: [second, third] } });
    expect(await api.people.get({ id: kept })).toMatchObject({ name: 'Cleo', photoCount: 2 });
});

test('only the owner renames, hides or merges, and within limits', async () => {
    const [anna, ben] = [await server.addAccount(), await server.addAccount('Ben')];
    const [id, bens] = await Promise.all(
        [anna, ben].map(async (owner) =>
            seedPerson(
                server.context,
                owner.id,
                '',
                await seedAssets(server.context, owner.id, [{}])
            )
        )
    );
    await anna.api.people.edit({ id, name: "  D'Arcy <b>  ", isHidden: true });
    expect(await anna.api.people.list()).toMatchObject({
        people: [],
        notice: expect.stringContaining('switched off'),
    });
    const { people } = await anna.api.people.list({ withHidden: true });
    expect(people).toMatchObject([{ id, name: "D'Arcy <b>" }]);

    const refusals = [
        ben.api.people.get({ id }),
        ben.api.people.edit({ id, name: 'Mine' }),
        ben.api.people.merge({ id: bens, otherId: id }),
        anna.api.people.merge({ id, otherId: id }),
        anna.api.people.edit({ id, name: 'x'.repeat(101) }),
    ].map((call) => call.catch((error) => error.status));
    expect(await Promise.all(refusals)).toEqual([404, 404, 404, 400, 400]);
});
