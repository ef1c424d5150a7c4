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
import { connectSqlite, type SqliteOptions } from './sqlite-connection';
import type { Tables } from './tables';

interface Channel {
    run(query: CompiledQuery): Promise<QueryResult<unknown>>;
    close(): Promise<void>;
}

function onThisThread(options: SqliteOptions): Channel {
    const connection = connectSqlite(options);
    return {
        run: async ({ sql, parameters }) => connection.run(sql, parameters),
        close: async () => connection.close(),
    };
}

function startThread(options: SqliteOptions) {
    const worker = new Worker(workerPath('sqlite'), { workerData: options, execArgv: [] });
    const life = new AbortController();
    worker.on('error', (error) => life.abort(error));
    const exited = new Promise((resolve) => worker.once('exit', resolve)).then(() =>
        life.abort(new Error("The database's thread ended"))
    );
    return {
        async ask(query: Pick<CompiledQuery, 'sql' | 'parameters'>) {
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

function onOwnThread(options: SqliteOptions): Channel {
    const inTurn = pLimit(1);
    let thread: ReturnType<typeof startThread> | undefined;
    return {
        run: ({ sql, parameters }) =>
            inTurn(async () => {
                thread ??= startThread(options);
                // A thread that died fails one query, and with it the transaction that it held.
                const { result, failure } = await thread.ask({ sql, parameters }).catch((error) => {
                    thread = undefined;
                    throw error;
                });
                if (failure) throw Object.assign(new Error(failure.message), failure);
                return result;
            }),
        close: () => inTurn(async () => thread?.close()),
    };
}

/** Kysely's own SQLite driver prepares each statement anew, and cannot leave the event loop. */
function driverOver(open: () => Channel): Driver {
    let channel: Channel;
    const connection: DatabaseConnection = {
        executeQuery: <Row>(query: CompiledQuery) =>
            channel.run(query) as Promise<QueryResult<Row>>,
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
    const writer = queriesOver(() => onOwnThread({ path, isWriter: true }));
    const read = queriesOver(() => onThisThread({ path, isWriter: false }));
    const scan = queriesOver(() => onOwnThread({ path, isWriter: false }));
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
