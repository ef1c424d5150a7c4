import { expect, test } from 'vitest';
import { describeContract } from '../../../../testing/contract';

describeContract('memories', (backend) => {
    test("are your own assets of today's month and day in earlier years", async () => {
        const [anna, ben] = [await backend.addAccount(), await backend.addAccount('Ben')];
        await backend.seed(ben, [{ takenAt: '2022-03-05T12:00:00' }]);
        const [favorite, , scan, trashed] = await backend.seed(anna, [
            { takenAt: '2024-03-05T00:00:00', isFavorite: true },
            { takenAt: '2024-03-05T23:59:59' },
            { takenAt: '1962-03-05T08:00:00' },
            { takenAt: '2020-03-05T08:00:00' },
            { takenAt: '2024-03-04T23:59:59' },
            { takenAt: '2024-03-06T00:00:00' },
            { takenAt: '2025-03-05T08:00:00' },
            { takenAt: '2026-03-05T08:00:00' },
        ]);
        await anna.api.assets.trash({ id: trashed });
        expect((await anna.api.memories.list({ today: '2025-03-05' })).memories).toEqual([
            { day: '2024-03-05', yearsAgo: 1, count: 2, coverId: favorite },
            { day: '1962-03-05', yearsAgo: 63, count: 1, coverId: scan },
        ]);
        expect(await anna.api.memories.list({ today: '2025-05-03' })).toEqual({ memories: [] });
        await expect(anna.api.memories.list({ today: '2025-02-30' })).rejects.toMatchObject({
            status: 400,
        });
    });
});
