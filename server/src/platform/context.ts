import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import pino, { type Logger } from 'pino';
import type { Config } from './config';
import { type Database, openDatabase } from './database';
import type { App } from './http/app';
import type { Chore } from './jobs/chores';
import type { JobKind } from './jobs/kind';
import { createJobQueue, type JobQueue } from './jobs/queue';
import { Problem, reasonOf } from './problem';
import { openStorage, type Storage } from './storage';

/** What every feature is given. */
export interface Context {
    config: Config;
    log: Logger;
    db: Database;
    storage: Storage;
    jobs: JobQueue;
    serverId: string;
    /** For files in passing. It is on the data volume, so that a finished upload moves by rename. */
    scratchDir: string;
}

export interface Feature {
    routes?(app: App): void;
    jobs?: JobKind[];
    /** Housekeeping, run after start and then at this interval by every process that runs jobs. */
    chores?: Chore[];
    /** Begins background work once the server answers. It must not wait for that work. */
    start?(): void;
    stop?(): Promise<void>;
}

export async function openContext(config: Config): Promise<Context> {
    const scratchDir = join(config.dataDir, 'scratch');
    await mkdir(scratchDir, { recursive: true, mode: 0o700 }).catch((error) => {
        throw new Problem(`Cannot write to the data folder ${config.dataDir}: ${reasonOf(error)}`);
    });
    const log = pino({ level: config.logLevel, base: undefined }, process.stderr);
    const db = await openDatabase(config);
    try {
        const { serverId } = await db.read
            .selectFrom('library')
            .select('serverId')
            .executeTakeFirstOrThrow();
        const storage = await openStorage(config, scratchDir);
        return { config, log, db, storage, jobs: createJobQueue(db), serverId, scratchDir };
    } catch (error) {
        await db.close();
        throw error;
    }
}
