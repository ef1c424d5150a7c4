import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import {
    CompiledQuery,
    type DatabaseConnection,
    type Driver,
    Kysely,
    type QueryResult,
    SqliteAdapter,
    SqliteIntrospector,
    SqliteQueryCompiler,
} from 'kysely';
import pLimit from 'p-limit';
import { workerPath } from '../package';
import type { Database, Queries } from './database';
import { groupCommits } from './group-commit';
import {
    connectSqlite,
    type RawResult,
    type SqliteOptions,
    withNamedColumns,
} from './sqlite-connection';
import type { Tables } from './tables';

/** So that one slow scan does not hold up the next, and many do not take every core. */
const SCANS_AT_ONCE = 3;
const RETIRE_MS = 30_000;

interface Channel {
    run(query: CompiledQuery): Promise<RawResult>;
    close(): Promise<void>;
}

function onThisThread(options: SqliteOptions): Channel {
    const connection = connectSqlite(options);
    return {
        run: async ({ sql, parameters }) => connection.run(sql, parameters),
        close: async () => connection.close(),
    };
}

interface Thread {
    ask(query: Pick<CompiledQuery, 'sql' | 'parameters'>): Promise<Answer>;
    close(): Promise<void>;
}

type Answer = { result: RawResult; failure?: { message: string; code?: string } };

function startThread(options: SqliteOptions): Thread {
    const worker = new Worker(workerPath('sqlite'), { workerData: options, execArgv: [] });
    const life = new AbortController();
    worker.on('error', (error) => life.abort(error));
    const exited = new Promise((resolve) => worker.once('exit', resolve)).then(() =>
        life.abort(new Error("The database's thread ended"))
    );
    return {
        async ask(query) {
            worker.postMessage(query);
            const [answer] = await once(worker, 'message', { signal: life.signal }).catch(() =>
                Promise.reject(life.signal.reason)
            );
            return answer;
        },
        close(): Promise<void> {
            worker.postMessage('close');
            return exited;
        },
    };
}

/** Starts a further thread only while all are busy. Those end again when they have been idle. */
function onOwnThreads(options: SqliteOptions, most: number): Channel {
    const inTurn = pLimit(most);
    const idle: Thread[] = [];
    const closeAllBut = (kept: number): Promise<unknown> =>
        Promise.all(idle.splice(kept).map((thread) => thread.close()));
    const retiring = setInterval(closeAllBut, RETIRE_MS, 1).unref();
    const running = new Set<Promise<unknown>>();

    async function run({ sql, parameters }: CompiledQuery): Promise<RawResult> {
        const thread = idle.shift() ?? startThread(options);
        // A thread that died fails one query, and with it the transaction that it held.
        const { result, failure } = await thread.ask({ sql, parameters });
        idle.unshift(thread);
        if (failure) throw Object.assign(new Error(failure.message), failure);
        return result;
    }

    return {
        run(query) {
            const result = inTurn(run, query).finally(() => running.delete(result));
            running.add(result);
            return result;
        },
        async close() {
            clearInterval(retiring);
            await Promise.allSettled(running);
            await closeAllBut(0);
        },
    };
}

/** Kysely's own SQLite driver prepares each statement anew, and cannot leave the event loop. */
function driverOver(open: () => Channel): Driver {
    let channel: Channel;
    const connection: DatabaseConnection = {
        executeQuery: <Row>(query: CompiledQuery) =>
            channel.run(query).then(withNamedColumns) as Promise<QueryResult<Row>>,
        streamQuery() {
            throw new Error('Read large results in pages');
        },
    };
    const command = (sql: string) => async (): Promise<void> => {
        await channel.run(CompiledQuery.raw(sql));
    };
    return {
        async init() {
            channel = open();
        },
        acquireConnection: async () => connection,
        releaseConnection: async () => {},
        beginTransaction: command('begin immediate'),
        commitTransaction: command('commit'),
        rollbackTransaction: command('rollback'),
        destroy: () => channel.close(),
    };
}

/** The channel opens at the first query. */
const queriesOver = (open: () => Channel): Queries =>
    new Kysely<Tables>({
        dialect: {
            createDriver: () => driverOver(open),
            createAdapter: () => new SqliteAdapter(),
            createQueryCompiler: () => new SqliteQueryCompiler(),
            createIntrospector: (db) => new SqliteIntrospector(db),
        },
    });

export function openSqlite(path: string): Database {
    const writer = queriesOver(() => onOwnThreads({ path, isWriter: true }, 1));
    const read = queriesOver(() => onThisThread({ path, isWriter: false }));
    const scan = queriesOver(() => onOwnThreads({ path, isWriter: false }, SCANS_AT_ONCE));
    const { write, drained } = groupCommits(writer);
    return {
        engine: 'sqlite',
        read,
        scan,
        write,
        async close() {
            await drained();
            await Promise.all([read.destroy(), scan.destroy()]);
            await writer.destroy();
        },
    };
}
