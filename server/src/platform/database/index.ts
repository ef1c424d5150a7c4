import { join } from 'node:path';
import type { Config } from '../config';
import { Problem, reasonOf } from '../problem';
import type { Database } from './database';
import { migrate } from './migrate';
import { migrations as allMigrations } from './migrations';

export type { Database, Queries, Transaction } from './database';
export { anyOf, flag, ID_LENGTH } from './portable';
export type { Tables } from './tables';

export const sqlitePath = (dataDir: string): string => join(dataDir, 'gallery.sqlite');

/** Opens the database in this release's format. An older one is copied before it is changed. */
export async function openDatabase(
    { databaseUrl, dataDir, keepsFormat }: Pick<Config, 'databaseUrl' | 'dataDir' | 'keepsFormat'>,
    migrations = allMigrations
): Promise<Database> {
    const db = databaseUrl
        ? (await import('./postgres')).openPostgres(databaseUrl)
        : (await import('./sqlite')).openSqlite(sqlitePath(dataDir));
    try {
        await migrate(db, migrations, async (applied) => {
            if (keepsFormat) return false;
            const { saveSnapshot } = await import('./snapshot');
            await saveSnapshot(db, join(dataDir, `before-upgrade-${applied}.sqlite`));
            return true;
        });
        return db;
    } catch (error) {
        await db.close();
        if (error instanceof Problem) throw error;
        const place = databaseUrl ? 'at GALLERY_DATABASE_URL' : sqlitePath(dataDir);
        throw new Problem(`Cannot open the database ${place}: ${reasonOf(error)}`);
    }
}
