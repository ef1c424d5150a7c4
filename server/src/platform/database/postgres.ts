import { Socket } from 'node:net';
import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Database, Queries } from './database';
import { groupCommits } from './group-commit';
import type { Tables } from './tables';

const WRITER_LOCK = 2380;

/** Well past any pause inside a write, which waits for nothing but its own statements. */
const LONGEST_IDLE_TURN = '60s';

/** Any reply counts, a refusal too. */
async function isAnswering(settings: pg.ClientConfig): Promise<boolean> {
    const client = new pg.Client(settings).on('error', () => {});
    const failure = await client.connect().then(
        () => void client.end(),
        (error) => error
    );
    return !failure || failure instanceof pg.DatabaseError;
}

/** A statement may take any time, so a silent connection is cut only if the server is silent too. */
function watchedSocket(settings: pg.ClientConfig, patienceMs: number): Socket {
    const socket = new Socket().setTimeout(patienceMs);
    return socket.on('timeout', async () => {
        if (await isAnswering(settings)) socket.setTimeout(patienceMs);
        else socket.destroy();
    });
}

function openPool(connectionString: string, patienceMs: number): Queries {
    const types = new pg.TypeOverrides();
    types.setTypeParser(pg.types.builtins.INT8, Number);
    types.setTypeParser(pg.types.builtins.NUMERIC, Number);
    const settings = { connectionString, connectionTimeoutMillis: patienceMs };
    const pool = new pg.Pool({
        ...settings,
        types,
        // Compiling a query takes far longer than any of these queries gains by it.
        onConnect: (client) => client.query('set jit = off'),
        // Finds the connections that a failover or a firewall dropped without a word.
        keepAlive: true,
        keepAliveInitialDelayMillis: patienceMs,
        stream: () => watchedSocket(settings, 2 * patienceMs),
    });
    // A lost connection fails the query that uses it, and the pool makes a new one.
    pool.on('error', () => {});
    pool.on('connect', (client) => client.on('error', () => {}));
    return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}

export function openPostgres(connectionString: string, patienceMs = 10_000): Database {
    // Apart, so that scans never take the connections that quick reads and writes need.
    const queries = openPool(connectionString, patienceMs);
    const scan = openPool(connectionString, patienceMs);
    // A machine that freezes in its turn must not keep all the others from writing.
    const { write, drained } = groupCommits(queries, (tx) =>
        sql`select pg_advisory_xact_lock(${sql.lit(WRITER_LOCK)}),
            set_config('idle_in_transaction_session_timeout', ${sql.lit(LONGEST_IDLE_TURN)}, true)`.execute(
            tx
        )
    );
    return {
        engine: 'postgres',
        read: queries,
        scan,
        write,
        async close() {
            await drained();
            await Promise.all([queries.destroy(), scan.destroy()]);
        },
    };
}
