import { type AssetFilter, fromTileColumns, TileFlag } from '@gallery/api';
import { expect, test } from 'vitest';
import { describeContract } from '../../../../testing/contract';

describeContract('timeline', (backend) => {
    test('counts by day, newest first, and only your own', async () => {
        const [anna, ben] = [await backend.addAccount(), await backend.addAccount('Ben')];
        await backend.seed(ben, [{ takenAt: '2024-03-04T10:00:00' }]);
        await backend.seed(anna, [
            { takenAt: '2024-03-03T23:59:59' },
            { takenAt: '2024-03-05T00:00:00' },
            { takenAt: '1962-07-01T08:00:00' },
            { takenAt: '2024-03-05T18:00:00' },
        ]);
        expect(await anna.api.timeline.days()).toEqual({
            days: ['2024-03-05', '2024-03-03', '1962-07-01'],
            counts: [2, 1, 1],
        });
    });

    test('a page starts inside a day and goes on into earlier ones', async () => {
        const anna = await backend.addAccount();
        const [, , morning, older] = await backend.seed(anna, [
            { takenAt: '2024-03-06T12:00:00' },
            { takenAt: '2024-03-05T18:00:00' },
            { takenAt: '2024-03-05T08:00:00', type: 'video', durationSec: 12, isFavorite: true },
            { takenAt: '2023-01-01T08:00:00', city: 'Lisbon', width: 300, height: 400 },
            { takenAt: '2020-01-01T08:00:00' },
        ]);
        const page = await anna.api.timeline.page({ day: '2024-03-05', offset: 1, limit: 2 });
        expect(fromTileColumns(page)).toMatchObject([
            { id: morning, durationSec: 12, flags: TileFlag.video | TileFlag.favorite },
            { id: older, city: 'Lisbon', ratio: 0.75, takenAtMs: Date.UTC(2023, 0, 1, 8) },
        ]);
        expect(await anna.api.timeline.locate({ id: morning })).toEqual({
            day: '2024-03-05',
            offset: 1,
        });
        const positions = [
            { day: '2023-01-01', offset: 0 },
            { day: '2024-03-06', offset: 1 },
            { day: '2024-03-05', offset: 1 },
            { day: '2022-01-01', offset: 0 },
        ];
        expect((await anna.api.timeline.covers({ positions })).id).toEqual([older, morning]);
    });

    test('counts and pages agree on every kind of filter', async () => {
        const anna = await backend.addAccount();
        const [lisbon, fiji, screenshot] = await backend.seed(anna, [
            {
                takenAt: '2024-03-10T23:59:00',
                city: 'Lisbon',
                country: 'Portugal',
                isFavorite: true,
            },
            { takenAt: '2023-12-31T08:00:00', latitude: -17, longitude: 179, type: 'video' },
            { takenAt: '2022-01-01T08:59:00', isScreenshot: true },
        ]);
        const cases: [AssetFilter, string[]][] = [
            [{ kinds: ['favorite'] }, [lisbon]],
            [{ kinds: ['video'] }, [fiji]],
            [{ kinds: ['video', 'favorite'] }, []],
            [{ eitherKinds: [['video', 'screenshot']] }, [fiji, screenshot]],
            [{ kinds: ['located'] }, [fiji]],
            [{ withoutKinds: ['screenshot'] }, [lisbon, fiji]],
            [{ places: [{ country: 'Portugal' }] }, [lisbon]],
            [{ withoutPlaces: [{ country: 'Portugal' }] }, [fiji, screenshot]],
            [{ dates: [{ from: '2023-12-31', to: '2024-03-10' }] }, [lisbon, fiji]],
            [{ withoutDates: [{ to: '2023-12-31' }] }, [lisbon]],
            [{ dates: [{ yearly: true, from: '12-24', to: '01-01' }] }, [fiji, screenshot]],
            [{ bounds: { west: 170, east: -170, south: -20, north: 0 } }, [fiji]],
            [{ scope: 'trash' }, []],
        ];
        for (const [filter, ids] of cases) {
            expect((await anna.api.timeline.page({ filter })).id, JSON.stringify(filter)).toEqual(
                ids
            );
            expect((await anna.api.timeline.days({ filter })).counts).toEqual(ids.map(() => 1));
        }
    });

    test('the version moves with each change', async () => {
        const anna = await backend.addAccount();
        const [id] = await backend.seed(anna, [{}]);
        const before = await anna.api.timeline.version();
        expect(await anna.api.timeline.version()).toEqual(before);
        await anna.api.assets.edit({ id, isFavorite: true });
        expect((await anna.api.timeline.version()).version).toBeGreaterThan(before.version);
    });
});
