import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createSandbox, s3Settings } from '../../../../testing/environment';
import { storedKeys } from '../../../../testing/storage';
import { readConfig } from '../config';
import { openStorage, prepareFolders } from '../storage';

const s3 = process.env.GALLERY_TEST_S3_ENDPOINT;

for (const kind of ['disk', 'S3']) {
    describe.skipIf(kind === 'S3' && !s3)(`storage on ${kind}`, () => {
        let [sandbox, storage, scratchDir] = [];
        beforeAll(async () => {
            sandbox = await createSandbox(kind === 'S3' ? await s3Settings(s3) : {});
            const config = readConfig({ data: sandbox.dataDir }, sandbox.env);
            scratchDir = await prepareFolders(config);
            storage = await openStorage(config, scratchDir);
        });
        afterAll(() => sandbox.remove());

        test('writes, replaces, lists and removes', async () => {
            const [one, two] = ['thumbnails/ab/one.webp', 'originals/cd/two.jpg'];
            await storage.put(one, Buffer.from('first'));
            expect(String(await storage.read(one))).toBe('first');
            await storage.put(one, Buffer.from('second'));
            await storage.put(two, Buffer.from('other'));
            expect(String(await storage.read(one))).toBe('second');
            expect(await storage.withFile(two, (path) => readFile(path, 'utf8'))).toBe('other');
            expect(await storedKeys(storage)).toEqual([two, one]);

            await storage.remove([one, two, 'originals/no/such.jpg']);
            expect(await storedKeys(storage)).toEqual([]);
            for (const use of [
                storage.read,
                storage.stream,
                storage.size,
                (key) => storage.withFile(key, readFile),
            ]) {
                await expect(use(one)).rejects.toMatchObject({ code: 'ENOENT' });
            }
        });

        test('takes over a large file, and serves ranges across its parts', async () => {
            const [path, content] = [join(scratchDir, randomUUID()), randomBytes(34 * 2 ** 20)];
            await writeFile(path, content);
            await storage.putFile('originals/ef/big.mp4', path);
            expect(existsSync(path)).toBe(false);
            expect(await storage.size('originals/ef/big.mp4')).toBe(content.length);
            expect(content.equals(await storage.read('originals/ef/big.mp4'))).toBe(true);
            const range = { start: 2 ** 24 - 5, end: 2 ** 24 + 5 };
            expect(await buffer(await storage.stream('originals/ef/big.mp4', range))).toEqual(
                content.subarray(range.start, range.end + 1)
            );
        });
    });
}
