import fc from 'fast-check';
import {
    cameraAt,
    cameraFitting,
    heldInWorld,
    onScreen,
    viewportOf,
    zoomed,
} from '../utils/camera';
import { loadWorld } from '../utils/load-world';
import { labelsInView, landPath, unpackWorld } from '../utils/world';

const PHONE = { width: 390, height: 780 };

const between = (min, max) => fc.double({ min, max, noNaN: true });

test('zooming keeps the place under the fingers, on any turn of the world', () => {
    const cameras = fc.record({ x: between(-3, 3), y: between(0.3, 0.7), zoom: between(5, 18) });
    const points = fc.record({ x: between(0, 390), y: between(0, 780) });
    fc.assert(
        fc.property(cameras, points, between(-2, 2), (camera, focus, steps) => {
            const scale = 256 * 2 ** camera.zoom;
            const place = {
                x: camera.x + (focus.x - 195) / scale,
                y: camera.y + (focus.y - 390) / scale,
            };
            const { x, y } = onScreen(place, zoomed(camera, steps, PHONE, focus), PHONE);
            expect(Math.hypot(x - focus.x, y - focus.y)).toBeLessThan(0.01);
        }),
        { seed: 8 }
    );
});

test('a view across the date line shows both sides, and asks for both', () => {
    const camera = cameraFitting({ west: 175, south: -20, east: -172, north: -13 }, PHONE, 12);
    const xOf = (longitude) => onScreen(cameraAt({ latitude: -17, longitude }, 0), camera, PHONE).x;
    expect([xOf(175), xOf(-172)]).toEqual([expect.closeTo(56), expect.closeTo(334)]);
    const { west, east } = viewportOf(camera, PHONE).bounds;
    expect([west > 160 && west < 175, east > -172 && east < -160]).toEqual([true, true]);
});

test('the outline has land and names where the world does', async () => {
    const world = unpackWorld(await loadWorld());
    const over = (latitude, longitude, zoom) =>
        heldInWorld(cameraAt({ latitude, longitude }, zoom), PHONE);
    const names = labelsInView(world, over(39.5, -8, 6), PHONE).map(({ name }) => name);
    expect(names).toEqual(expect.arrayContaining(['Portugal', 'Lisbon']));
    expect(landPath(world, over(-17, 180, 7), PHONE)).not.toBe('');
    expect(landPath(world, over(-45, -125, 6), PHONE)).toBe('');
});
