import fc from 'fast-check';
import { expect, test } from 'vitest';
import { boxesIn } from '../boxes';
import { parseClock } from '../dates/stamp';
import { embeddedVideo } from '../video/motion';

const seeded = { seed: 1, numRuns: 1000 };

/** Boxes whose stated size is right, or is one of the values that mean something else. */
const box = fc
    .tuple(
        fc.constantFrom('ftyp', 'moov', 'mdat', 'free', '\0\0\0\0'),
        fc.uint8Array({ maxLength: 12 }),
        fc.option(fc.constantFrom(0, 1, 7, 2 ** 32 - 1), { freq: 2 })
    )
    .map(([type, body, wrongSize]) => {
        const bytes = Buffer.concat([Buffer.from(`size${type}`), body]);
        bytes.writeUInt32BE(wrongSize ?? bytes.length);
        return bytes;
    });
const file = fc.array(box, { maxLength: 30, size: 'max' }).map((boxes) => Buffer.concat(boxes));

test('boxes follow one another inside the file, and a clip that is found is a whole MP4', () => {
    let clips = 0;
    fc.assert(
        fc.property(file, (bytes) => {
            let position = 0;
            for (const { start, end } of boxesIn(bytes)) {
                expect(start === position && end >= start + 8 && end <= bytes.length).toBe(true);
                position = end;
            }
            const clip = embeddedVideo(bytes);
            if (!clip) return;
            clips++;
            const types = [...boxesIn(clip)].map(({ type }) => type);
            expect(types).toEqual(expect.arrayContaining(['ftyp', 'moov', 'mdat']));
        }),
        seeded
    );
    expect(clips).toBeGreaterThan(10);
});

test('a clock is read as it was written, or not at all', () => {
    const part = (max: number) => fc.nat(max).map((value) => String(value).padStart(2, '0'));
    const rest = fc.string({ unit: fc.constantFrom(...'09.:+-Z x') });
    fc.assert(
        fc.property(
            fc.constantFrom('0000', '0099', '1962', '2024', '99999'),
            fc.tuple(part(13), part(32), part(25), part(61), part(61)),
            rest,
            (year, [month, day, ...time], ending) => {
                const clock = parseClock(`${year}:${month}:${day} ${time.join(':')}${ending}`);
                if (!clock) return;
                expect(new Date(clock.local).toISOString()).toContain(`${year}-${month}-${day}T`);
                expect(Math.abs(clock.offset ?? 0)).toBeLessThanOrEqual(18 * 60);
            }
        ),
        seeded
    );
});
