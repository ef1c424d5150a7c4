import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Database } from './database';
import { groupCommits } from './group-commit';
import type { Tables } from './tables';

const WRITER_LOCK = 2380;

export function openPostgres(connectionString: string): Database {
    const types = new pg.TypeOverrides();
    types.setTypeParser(pg.types.builtins.INT8, Number);
    types.setTypeParser(pg.types.builtins.NUMERIC, Number);
    const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000 });
    // A lost connection fails the query that uses it, and the pool makes a new one.
    pool.on('error', () => {});
    pool.on('connect', (client) => client.on('error', () => {}));

    const queries = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
    const { write, drained } = groupCommits(queries, (tx) =>
        sql`select pg_advisory_xact_lock(${sql.lit(WRITER_LOCK)})`.execute(tx)
    );
    return {
        engine: 'postgres',
        read: queries,
        scan: queries,
        write,
        async close() {
            await drained();
            await queries.destroy();
        },
    };
}
