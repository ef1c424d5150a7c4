import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createSandbox } from '../../../../testing/environment';
import { loadSnapshot } from '../database/snapshot';
import { openSqlite } from '../database/sqlite';

test('loading a snapshot into a locked database fails, and does not pass as done', async () => {
    const { dataDir, remove } = await createSandbox();
    const snapshot = openSqlite(join(dataDir, 'a.sqlite'));
    const db = openSqlite(join(dataDir, 'b.sqlite'));
    onTestFinished(() => Promise.all([snapshot.close(), db.close()]).then(remove));
    await snapshot.write((tx) => sql`create table notes as select 1`.execute(tx));

    await expect(db.write(() => loadSnapshot(snapshot, db))).rejects.toThrow('Another program');
    await loadSnapshot(snapshot, db);
    expect((await sql`select * from notes`.execute(db.read)).rows).toHaveLength(1);
});
