import { randomUUID } from 'node:crypto';
import {
    type AssetFilter,
    type Client,
    fromTileColumns,
    type SyncCursor,
    wallClockText,
} from '@gallery/api';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { indexSource } from '../../../../mobile/lib/sync/index-source';
import { pullChanges } from '../../../../mobile/lib/sync/pull';
import { serverSource } from '../../../../mobile/lib/sync/server-source';
import { type DeviceDatabase, deviceDatabase } from '../../../../mobile/stores/db/database';
import type { Account } from '../../../../testing/accounts';
import { type Backend, describeContract } from '../../../../testing/contract';
import { memorySql } from '../../../../testing/device-sql';

const VIEWS: AssetFilter[] = [{}, { kinds: ['favorite'] }, { withoutKinds: ['video'] }];

async function expectSameLists(db: DeviceDatabase, api: Client): Promise<void> {
    for (const filter of VIEWS) {
        const [phone, server] = [indexSource(db, filter), serverSource(api, filter)];
        expect(await phone.days()).toEqual(await server.days());
        const tiles = await server.page({ limit: 2000 });
        expect(await phone.page({ limit: 2000 })).toEqual(tiles);
        const middle = tiles[tiles.length >> 1];
        if (!middle) continue;
        const position = await server.locate(middle.id);
        expect(await phone.locate(middle.id)).toEqual(position);
        expect(await phone.page({ ...position, limit: 1 })).toEqual([middle]);
    }
}

// Few moments, either side of a midnight and of 1970, so that ties and edges are common.
const takenAt = fc.integer({ min: -3, max: 3 }).map((step) => wallClockText(step * 43_200_000));
const some = fc.array(fc.nat(), { minLength: 1, maxLength: 6 });
const change = fc.oneof(
    fc.record({
        add: fc.array(fc.record({ takenAt, type: fc.constantFrom('image', 'video') }), {
            minLength: 1,
            maxLength: 8,
        }),
    }),
    fc.record({ some, edit: fc.oneof(fc.record({ takenAt }), fc.constant({ isFavorite: true })) }),
    fc.record({ some, call: fc.constantFrom('trashMany', 'restoreMany', 'purgeMany') })
);

function changer({ seed }: Backend, user: Account) {
    const ids: string[] = [];
    return async (step: typeof change extends fc.Arbitrary<infer Step> ? Step : never) => {
        if ('add' in step) return ids.push(...(await seed(user, step.add)));
        const selection = { ids: step.some.flatMap((pick) => ids[pick % ids.length] ?? []) };
        return 'edit' in step
            ? user.api.assets.editMany({ selection, ...step.edit })
            : user.api.assets[step.call]({ selection });
    };
}

describeContract('the change feed', (backend) => {
    test('it begins newest first, then tells only changes, and only your own', async () => {
        const [anna, ben] = [await backend.addAccount(), await backend.addAccount('Ben')];
        const years = ['2020', '2024', '2022'];
        const [a, b, c] = await backend.seed(
            anna,
            years.map((year) => ({ takenAt: `${year}-01-01T00:00:00`, originalFileName: year }))
        );
        const next = (cursor?: SyncCursor) => anna.api.sync.changes({ cursor });

        const first = await next();
        expect(first.tiles).toMatchObject({ id: [b, c, a], fileName: ['2024', '2022', '2020'] });
        await backend.seed(ben, [{}]);
        const quiet = await next(first.cursor);
        expect(quiet).toMatchObject({ tiles: { id: [] }, hasMore: false, isRestored: false });

        await anna.api.assets.edit({ id: a, takenAt: '2025-01-01T00:00:00' });
        await anna.api.assets.trash({ id: b });
        const news = await next(quiet.cursor);
        expect([fromTileColumns(news.tiles).map(({ id }) => id), news.deleted]).toEqual([[a], [b]]);

        const lost = await next({ ...news.cursor, mark: randomUUID() });
        expect(lost).toMatchObject({ isRestored: true, tiles: { id: [a, c] } });
        expect(await anna.api.sync.mark({ previous: lost.cursor.mark })).toMatchObject({
            isRestored: false,
        });
    });

    test('a phone misses nothing, whatever is written between and during its pages', async () => {
        const rounds = fc.array(fc.array(change, { maxLength: 4 }), { minLength: 3, maxLength: 8 });
        const user = await backend.addAccount();
        const apply = changer(backend, user);
        await fc.assert(
            fc.asyncProperty(rounds, fc.integer({ min: 3, max: 9 }), async (script, limit) => {
                const db = deviceDatabase(async () => memorySql());
                for (const steps of script) {
                    // The app is killed after one page, while the writes race it.
                    const kill = new AbortController();
                    const options = { limit, signal: kill.signal, onPage: () => kill.abort() };
                    const pulling = pullChanges(db, user.api, options).catch((error) => {
                        if (!kill.signal.aborted) throw error;
                    });
                    await Promise.all([pulling, ...steps.map(apply)]);
                }
                await pullChanges(db, user.api, { limit });
                await expectSameLists(db, user.api);
            }),
            { seed: 7, numRuns: 10, endOnFailure: true }
        );
    });
});
