import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { hasUsers } from '../accounts/users';
import type { Config } from '../platform/config';
import { type Context, openContext } from '../platform/context';
import { sqlitePath } from '../platform/database';
import { Problem } from '../platform/problem';
import { openStorage, prepareFolders, type Storage } from '../platform/storage';

export const backupNotePath = (folder: string): string => join(folder, 'GALLERY-BACKUP.txt');

export const isBackup = (folder: string): boolean => existsSync(backupNotePath(folder));

/** A backup is laid out like a data folder, on SQLite and disk whatever the settings say. */
export const asBackup = (config: Config, dataDir: string): Config => ({
    ...config,
    dataDir,
    databaseUrl: undefined,
    s3: undefined,
});

export async function openFiles(config: Config): Promise<{ storage: Storage; scratchDir: string }> {
    const scratchDir = await prepareFolders(config);
    return { storage: await openStorage(config, scratchDir), scratchDir };
}

/**
 * For commands that work on a library that exists: a mistyped folder must not pass as an empty one.
 * It is not upgraded, so `work` may use only what every released format has.
 */
export async function withLibrary<Result>(
    config: Config,
    work: (context: Context) => Promise<Result>
): Promise<Result> {
    const place = config.databaseUrl ? 'GALLERY_DATABASE_URL' : config.dataDir;
    const none = new Problem(`There is no library at ${place}. Name its folder with --data.`);
    if (!config.databaseUrl && !existsSync(sqlitePath(config.dataDir))) throw none;
    const context = await openContext({ ...config, keepsFormat: true });
    try {
        if (config.databaseUrl && !(await hasUsers(context.db.read))) throw none;
        return await work(context);
    } finally {
        await context.db.close();
    }
}
