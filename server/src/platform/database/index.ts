import { join } from 'node:path';
import type { Config } from '../config';
import type { Database } from './database';
import { migrate } from './migrate';

export type { Database, Queries, Transaction } from './database';
export { anyOf, flag } from './portable';
export type { Tables } from './tables';

export async function openDatabase(config: Config): Promise<Database> {
    const db = config.databaseUrl
        ? (await import('./postgres')).openPostgres(config.databaseUrl)
        : (await import('./sqlite')).openSqlite(join(config.dataDir, 'gallery.sqlite'));
    try {
        await migrate(db);
        return db;
    } catch (error) {
        await db.close();
        throw error;
    }
}
