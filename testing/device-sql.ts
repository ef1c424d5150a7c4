import Sqlite from 'better-sqlite3';
import type { Sql } from '../mobile/stores/db/database';

/** Real SQLite behind the phone's database interface: empty, or a copy of a stored file. */
export function memorySql(stored?: Buffer): Sql {
    const database = new Sqlite(stored ?? ':memory:');
    return async <Row>(text: string, ...values: unknown[]) => {
        const statement = database.prepare(text);
        if (statement.reader) return statement.all(...values) as Row[];
        statement.run(...values);
        return [];
    };
}
