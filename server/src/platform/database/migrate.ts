import { sql } from 'kysely';
import { Problem } from '../problem';
import type { Database } from './database';
import { migrations } from './migrations';
import { columnTypes } from './migrations/migration';

/** Brings the database to this release's format in one transaction. */
export function migrate(db: Database): Promise<void> {
    return db.write(async (tx) => {
        await sql`create table if not exists migrations (number integer primary key)`.execute(tx);
        const applied = (await tx.selectFrom('migrations').select('number').execute()).length;
        if (applied > migrations.length) {
            throw new Problem('This library was written by a newer Gallery. Upgrade to open it.');
        }
        for (const [index, migration] of migrations.entries()) {
            if (index < applied) continue;
            for (const statement of migration(columnTypes[db.engine], db.engine)) {
                await sql.raw(statement).execute(tx);
            }
            await tx
                .insertInto('migrations')
                .values({ number: index + 1 })
                .execute();
        }
    });
}
