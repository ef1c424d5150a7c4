import Sqlite from 'better-sqlite3';
import type { QueryResult } from 'kysely';
import { LRUCache } from 'lru-cache';

const LONGEST_LOG_PAGES = 1000;

export interface SqliteOptions {
    path: string;
    isWriter: boolean;
}

/** Rows as arrays, which the driver makes, and a thread hands over, in half the time of objects. */
export interface RawResult {
    columns: string[];
    rows: unknown[][];
    numAffectedRows?: bigint;
}

export function withNamedColumns({ columns, rows, ...rest }: RawResult): QueryResult<unknown> {
    function named(values: unknown[]): object {
        const row: Record<string, unknown> = {};
        for (let at = 0; at < columns.length; at++) row[columns[at] as string] = values[at];
        return row;
    }
    return { ...rest, rows: rows.map(named) };
}

export interface SqliteConnection {
    run(sql: string, parameters: readonly unknown[]): RawResult;
    /** Moves a long log into the database, as SQLite would have done before answering a commit. */
    tidy(): void;
    close(): void;
}

export function connectSqlite({ path, isWriter }: SqliteOptions): SqliteConnection {
    const database = new Sqlite(path, { timeout: 30_000 });
    if (isWriter) {
        database.pragma('journal_mode = wal');
        database.pragma('synchronous = full');
        // macOS does not empty the drive's cache on a plain fsync.
        database.pragma('fullfsync = on');
        database.pragma('wal_autocheckpoint = 0');
    } else {
        database.pragma('query_only = on');
    }
    const statements = new LRUCache<string, Sqlite.Statement>({
        max: 300,
        memoMethod: (sql) => database.prepare(sql),
    });
    const names = new WeakMap<Sqlite.Statement, string[]>();
    return {
        run(sql, parameters) {
            if (sql === 'rollback' && !database.inTransaction) return { columns: [], rows: [] };
            const statement = statements.memo(sql);
            if (!statement.reader) {
                const numAffectedRows = BigInt(statement.run(parameters).changes);
                return { columns: [], rows: [], numAffectedRows };
            }
            const rows = statement.raw().all(parameters) as unknown[][];
            // Asked for again if a migration has given `select *` more columns.
            if (rows[0] && names.get(statement)?.length !== rows[0].length) {
                names.set(
                    statement,
                    statement.columns().map(({ name }) => name)
                );
            }
            return { columns: names.get(statement) ?? [], rows };
        },
        tidy() {
            if (!isWriter || database.inTransaction) return;
            try {
                const { log } = statements.memo('pragma wal_checkpoint(noop)').get() as {
                    log: number;
                };
                if (log >= LONGEST_LOG_PAGES) database.pragma('wal_checkpoint(passive)');
            } catch {
                // What was committed is safe in the log, and the next commit tries again.
            }
        },
        close: () => database.close(),
    };
}
