import fc from 'fast-check';
import { aboveSheet, between, fitted, keptInView, zoomedAt } from '../utils/geometry';

const WHOLE = { scale: 1, x: 0, y: 0 };

const stage = { width: 390, height: 844 };
const number = (min, max) => fc.double({ min, max, noNaN: true });
const zoom = fc.record({ scale: number(1, 5), x: number(-3000, 3000), y: number(-3000, 3000) });
const picture = number(0.1, 10).map((ratio) => fitted(ratio, stage));
const check = (property) => fc.assert(property, { seed: 1 });

test('zooming keeps what is under the fingers there', () => {
    const point = fc.record({ x: number(0, 390), y: number(0, 844) });
    const under = ({ scale, x }, at) => (at.x - stage.width / 2 - x) / scale;
    check(
        fc.property(zoom, number(1, 5), point, (before, scale, at) => {
            expect(under(zoomedAt(before, scale, at, stage), at)).toBeCloseTo(under(before, at));
        })
    );
});

test('a picture is centred where it is smaller than the stage, and elsewhere leaves no gap', () => {
    check(
        fc.property(zoom, picture, (wanted, size) => {
            const { scale, y } = keptInView(wanted, size, stage);
            const top = stage.height / 2 + y - (size.height * scale) / 2;
            if (size.height * scale <= stage.height) expect(y).toBeCloseTo(0);
            else expect(Math.max(top, stage.height - top - size.height * scale)).toBeLessThan(1e-6);
        })
    );
});

test('the flight begins exactly on the tile and ends on the whole picture', () => {
    const tile = { x: 131, y: 500, width: 129, height: 129 };
    check(
        fc.property(picture, (size) => {
            const { scale, x, width, height } = between(tile, WHOLE, size, stage, 0);
            expect([width * scale, height * scale, stage.width / 2 + x]).toEqual(
                [129, 129, 131 + 129 / 2].map((each) => expect.closeTo(each))
            );
            expect(between(tile, WHOLE, size, stage, 1).width).toBeCloseTo(size.width);
        })
    );
});

test('above a half-open sheet the whole picture shows, and without one it is left alone', () => {
    check(
        fc.property(number(340, 844), picture, (clearance, size) => {
            const { scale, y } = aboveSheet(clearance, size, stage);
            const [middle, half] = [stage.height / 2 + y, (size.height * scale) / 2];
            expect(middle - half).toBeGreaterThan(-0.01);
            expect(middle + half).toBeLessThan(clearance + 0.01);
            expect(aboveSheet(Infinity, size, stage).scale).toBeCloseTo(1);
        })
    );
});
