import Sqlite from 'better-sqlite3';
import type { QueryResult } from 'kysely';
import { LRUCache } from 'lru-cache';

export interface SqliteOptions {
    path: string;
    isWriter: boolean;
}

export interface SqliteConnection {
    run(sql: string, parameters: readonly unknown[]): QueryResult<unknown>;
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
            if (sql === 'rollback' && !database.inTransaction) return { rows: [] };
            const statement = statements.memo(sql);
            if (statement.reader) return { rows: statement.all(parameters) };
            return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
        },
        close: () => database.close(),
    };
}
