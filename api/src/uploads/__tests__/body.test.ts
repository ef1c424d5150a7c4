import { Readable } from 'node:stream';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { partReader } from '../body';

test('a stream gives the right bytes for parts that are skipped, repeated or made smaller', async () => {
    const chunkLists = fc.array(fc.uint8Array({ minLength: 1 }), { minLength: 1 });
    const moves = fc.array(fc.tuple(fc.nat(12), fc.nat(30)));
    const property = fc.asyncProperty(chunkLists, moves, async (chunks, steps) => {
        const whole = Buffer.concat(chunks);
        const stream = Readable.from(chunks);
        const reader = partReader(stream);
        let start = 0;
        for (const [advance, length] of steps) {
            start = Math.min(start + advance, whole.length);
            const end = Math.min(start + length, whole.length);
            expect(Buffer.from(await reader.read(start, end))).toEqual(whole.subarray(start, end));
        }
        await expect(reader.read(start, whole.length + 1)).rejects.toThrow('changed');
    });
    await fc.assert(property, { seed: 1 });
});
