import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { createSandbox } from '../../../../testing/environment';
import { readConfig } from '../config';
import { openDatabase } from '../database';
import { migrations } from '../database/migrations';
import { currentVersion, nextVersion } from '../database/version';

let [sandbox, config] = [];
beforeEach(async () => {
    sandbox = await createSandbox();
    config = readConfig({ data: sandbox.dataDir }, sandbox.env);
});
afterEach(() => sandbox.remove());

test('writes from two connections take turns, and one that fails undoes only itself', async () => {
    const connections = [await openDatabase(config), await openDatabase(config)];
    await fc.assert(
        fc.asyncProperty(
            fc.array(fc.tuple(fc.nat(1), fc.boolean()), { maxLength: 100, size: 'max' }),
            async (writes) => {
                const before = await currentVersion(connections[0].read);
                const results = await Promise.allSettled(
                    writes.map(([which, fails]) =>
                        connections[which].write(async (tx) => {
                            const version = await nextVersion(tx);
                            if (fails)
                                await tx.insertInto('migrations').values({ number: 1 }).execute();
                            return version;
                        })
                    )
                );
                expect(results.map(({ status }) => status === 'rejected')).toEqual(
                    writes.map(([, fails]) => fails)
                );
                const versions = results.flatMap(({ value }) => value ?? []).sort((a, b) => a - b);
                expect(versions).toEqual(versions.map((_, index) => before + index + 1));
                expect(await currentVersion(connections[1].scan)).toBe(before + versions.length);
            }
        ),
        { seed: 1, numRuns: 8 }
    );
    await Promise.all(connections.map((db) => db.close()));
});

test('the database is copied before an upgrade, and an older server refuses it after', async () => {
    const old = await openDatabase(config);
    await old.write(nextVersion);
    await old.close();

    const halfDone = () => ['update library set version = 99', 'this is not SQL'];
    await expect(openDatabase(config, [...migrations, halfDone])).rejects.toThrow(
        'Cannot open the database'
    );
    const upgraded = await openDatabase(config, [
        ...migrations,
        () => ['update library set version = version + 10'],
    ]);
    expect(await currentVersion(upgraded.read)).toBe(11);
    await upgraded.close();

    const copy = new Sqlite(join(sandbox.dataDir, `before-upgrade-${migrations.length}.sqlite`));
    expect(copy.prepare('select version from library').pluck().get()).toBe(1);
    copy.close();
    await expect(openDatabase(config)).rejects.toThrow('written by a newer Gallery');
});
