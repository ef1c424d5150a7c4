import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { matrixOf } from '../pictures/matrix-profile';
import { inSrgb, throughProfile } from '../pictures/raster';

async function profileOf(name) {
    const pixel = sharp({ create: { width: 1, height: 1, channels: 3, background: 'red' } });
    return (await sharp(await pixel.withIccProfile(name).png().toBuffer()).metadata()).icc;
}

test.each(['p3', 'srgb'])('%s gives the colours that the general engine gives', async (name) => {
    const profile = await profileOf(name);
    expect(matrixOf(profile)).toHaveLength(9);
    const [levels] = fc.sample(fc.noBias(fc.uint8Array({ minLength: 30_000, maxLength: 30_000 })), {
        seed: 1,
        numRuns: 1,
    });
    const raster = { data: Buffer.from(levels), width: 100, height: 100, channels: 3 };
    const expected = (await throughProfile(raster, profile)).data;
    const errors = (await inSrgb(raster, profile)).data.map((level, at) =>
        Math.abs(level - expected[at])
    );
    expect(Math.max(...errors)).toBeLessThanOrEqual(3);
});

test('a damaged profile gives a sound matrix or none', async () => {
    const profile = await profileOf('p3');
    const damage = fc.array(fc.tuple(fc.nat(profile.length - 1), fc.nat(255)), { maxLength: 6 });
    fc.assert(
        fc.property(damage, fc.nat(2 * profile.length), (changes, length) => {
            const damaged = Buffer.from(profile);
            for (const [at, byte] of changes) damaged[at] = byte;
            expect(matrixOf(damaged.subarray(0, length))?.filter(Number.isFinite).length ?? 9).toBe(
                9
            );
        }),
        { seed: 1, numRuns: 500 }
    );
});
