import { createHash, randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BLOCK_BYTES, inBlocks } from '../blocks';
import { checksumOf } from '../checksum';

const bytes = randomBytes(3 * BLOCK_BYTES);

test('every byte comes out in order, whether chunks own their memory or share it', async () => {
    const cut = fc.oneof(
        fc.nat(bytes.length),
        fc.constantFrom(0, BLOCK_BYTES, 2 * BLOCK_BYTES, 3 * BLOCK_BYTES)
    );
    await fc.assert(
        fc.asyncProperty(fc.array(fc.tuple(cut, fc.boolean())), async (cuts) => {
            const shared = Buffer.from(bytes);
            const chunks = cuts
                .sort(([a], [b]) => a - b)
                .map(([end, isOwn], at) => {
                    const chunk = shared.subarray(cuts[at - 1]?.[0] ?? 0, end);
                    return isOwn ? Buffer.from(chunk) : chunk;
                });
            const sent = bytes.subarray(0, cuts.at(-1)?.[0] ?? 0);
            expect(await checksumOf(inBlocks(Readable.from(chunks)))).toBe(
                createHash('sha1').update(sent).digest('hex')
            );
        }),
        { seed: 1, numRuns: 60 }
    );
});
