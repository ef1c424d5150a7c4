import { type MapFilter, markerAssets, type Viewport } from '@gallery/api';
import { expect, test } from 'vitest';
import type { Account } from '../../../../testing/accounts';
import { describeContract } from '../../../../testing/contract';

const WORLD: Viewport = { bounds: { west: -180, south: -90, east: 180, north: 90 }, zoom: 2 };

/** The ids in each marker's grid, after checking that the marker counts as many. */
async function gridsOf({ api }: Account, viewport: Viewport, filter: MapFilter = {}) {
    const { markers } = await api.places.markers({ ...viewport, ...filter });
    const grids = await Promise.all(
        markers.map((marker) => api.timeline.page({ filter: markerAssets(marker, filter) }))
    );
    expect(grids.map(({ id }) => id.length)).toEqual(markers.map(({ count }) => count));
    return grids.map(({ id }) => id);
}

describeContract('map', (backend) => {
    test('markers open the assets that they count, and follow filters and changes', async () => {
        const [anna, ben] = [await backend.addAccount(), await backend.addAccount('Ben')];
        expect(await anna.api.places.extent()).toEqual({ count: 0, bounds: null });
        await backend.seed(ben, [{ latitude: 38.7, longitude: -9.1 }]);
        const [lisbon, porto, tokyo] = await backend.seed(anna, [
            { latitude: 38 + 43 / 60 + 1 / 7e3, longitude: -9.1 - 1 / 3e3, isFavorite: true },
            { latitude: 41.1 + 1 / 3e3, longitude: -8.6 + 1 / 7e3, takenAt: '2023-01-10T23:59:59' },
            { latitude: 35.7, longitude: 139.7, takenAt: '2023-01-11T00:00:00' },
            {},
        ]);
        expect(await gridsOf(anna, WORLD)).toEqual([[lisbon, porto], [tokyo]]);
        expect(await gridsOf(anna, WORLD, { onlyFavorites: true })).toEqual([[lisbon]]);
        expect(await gridsOf(anna, WORLD, { to: '2023-01-10' })).toEqual([[porto]]);
        const portugal = { bounds: { west: -10, south: 37, east: -6, north: 42 }, zoom: 7 };
        expect(await gridsOf(anna, portugal)).toHaveLength(2);

        await anna.api.assets.trash({ id: porto });
        await anna.api.assets.purgeMany({ selection: { ids: [porto] } });
        await anna.api.assets.trash({ id: lisbon });
        await anna.api.assets.edit({ id: tokyo, isFavorite: true });
        expect(await gridsOf(anna, WORLD)).toEqual([[tokyo]]);
        expect(await gridsOf(anna, WORLD, { onlyFavorites: true })).toEqual([[tokyo]]);
        await anna.api.assets.restoreMany({ selection: { ids: [lisbon] } });
        expect((await anna.api.places.extent()).count).toBe(2);
    });

    test('islands either side of the date line share a marker', async () => {
        const anna = await backend.addAccount();
        const ids = await backend.seed(anna, [
            { latitude: -16.8, longitude: 179.9, takenAt: '2024-03-06T10:00:00' },
            { latitude: -16.9, longitude: -179.9 },
        ]);
        const pacific = { bounds: { west: 170, south: -30, east: -170, north: 0 }, zoom: 5 };
        expect(await gridsOf(anna, pacific)).toEqual([ids]);
        expect((await anna.api.places.extent()).bounds).toMatchObject({
            west: 179.9,
            east: -179.9,
        });
    });
});
