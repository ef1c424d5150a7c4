import Sqlite from 'better-sqlite3';
import type { QueryResult } from 'kysely';
import { LRUCache } from 'lru-cache';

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
    close(): void;
}

export function connectSqlite({ path, isWriter }: SqliteOptions): SqliteConnection {
    const database = new Sqlite(path, { timeout: 30_000 });
    if (isWriter) {
        database.pragma('journal_mode = wal');
        database.pragma('synchronous = full');
        // macOS does not empty the drive's cache on a plain fsync.
        database.pragma('fullfsync = on');
    } else {
        database.pragma('query_only = on');
    }
    const statements = new LRUCache<string, Sqlite.Statement>({
        max: 300,
        memoMethod: (sql) => database.prepare(sql),
    });
    return {
        run(sql, parameters) {
            if (sql === 'rollback' && !database.inTransaction) return { columns: [], rows: [] };
            const statement = statements.memo(sql);
            if (!statement.reader) {
                const numAffectedRows = BigInt(statement.run(parameters).changes);
                return { columns: [], rows: [], numAffectedRows };
            }
            const rows = statement.raw().all(parameters) as unknown[][];
            return { columns: statement.columns().map(({ name }) => name), rows };
        },
        close: () => database.close(),
    };
}
