import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Bounds } from '../../assets/filter';
import { clusterMarkers, type Located } from '../clusters';
import { latitudeToY, longitudeToX, xToLongitude } from '../mercator';

const located = (latitude: number, longitude: number, index = 0): Located => ({
    id: String(index),
    takenAt: index,
    latitude,
    longitude,
    x: longitudeToX(longitude),
    y: latitudeToY(latitude),
});

const holds = ({ west, south, east, north }: Bounds, { latitude, longitude }: Located): boolean =>
    latitude >= south &&
    latitude <= north &&
    (west <= east
        ? longitude >= west && longitude <= east
        : longitude >= west || longitude <= east);

/** Whole steps reach the cells' edges, the poles and the date line far more often than chance. */
const degrees = (most: number) =>
    fc.integer({ min: -most * 8, max: most * 8 }).map((eighths) => eighths / 8);

test('each asset in view lies in exactly one marker, whose bounds hold just its count', () => {
    const places = fc.array(fc.tuple(degrees(90), degrees(180)), { maxLength: 200, size: 'max' });
    const view = fc.record({ west: degrees(180), east: degrees(180), north: degrees(90) });
    const zooms = fc.double({ min: 0, max: 8, noNaN: true });
    fc.assert(
        fc.property(places, view, zooms, (positions, edges, zoom) => {
            const assets = positions.map(([north, east], index) => located(north, east, index));
            const bounds = { ...edges, south: -90 };
            const markers = clusterMarkers((visit) => assets.forEach(visit), { bounds, zoom });
            const within = markers.map((each) => assets.filter((one) => holds(each.bounds, one)));
            expect(within.map((list) => list.length)).toEqual(markers.map(({ count }) => count));
            const shown = within.flat().filter((asset) => holds(bounds, asset));
            expect(shown.sort((a, b) => a.takenAt - b.takenAt)).toEqual(
                assets.filter((asset) => holds(bounds, asset))
            );
        }),
        { seed: 8, numRuns: 200 }
    );
});

test('a town on the corner of four cells gets one marker, with its newest photo', () => {
    const assets = [-0.01, 0.01].flatMap((north, row) =>
        [-0.01, 0.01].map((east, column) => located(north, east, row * 2 + column))
    );
    const bounds = { west: -10, south: -10, east: 10, north: 10 };
    expect(clusterMarkers((visit) => assets.forEach(visit), { bounds, zoom: 5 })).toMatchObject([
        { count: 4, coverId: '3' },
    ]);
});

test('the whole world at street zoom still gives a bounded answer', () => {
    const assets = Array.from({ length: 20_000 }, (_, index) =>
        located(((index * 7) % 160) - 80, xToLongitude(index * 0.618034), index)
    );
    const bounds = { west: -180, south: -90, east: 180, north: 90 };
    const markers = clusterMarkers((visit) => assets.forEach(visit), { bounds, zoom: 20 });
    expect(markers.length).toBeLessThanOrEqual(1200);
    expect(markers.reduce((sum, { count }) => sum + count, 0)).toBe(20_000);
});
