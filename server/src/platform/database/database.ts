import type { Kysely, Transaction as KyselyTransaction } from 'kysely';
import type { Tables } from './tables';

export type Engine = 'sqlite' | 'postgres';

/** Anything that can be read from: `db.read`, `db.scan` or a transaction. */
export type Queries = Kysely<Tables>;
export type Transaction = KyselyTransaction<Tables>;

export interface Database {
    engine: Engine;
    /** For quick reads. On SQLite they run on the event loop. */
    read: Queries;
    /** For reads whose time grows with the library. They never hold up other requests. */
    scan: Queries;
    /**
     * Runs `work` atomically, and resolves once it is durable. Writes take turns, across all
     * processes, so what `work` reads stays true until it commits. It must wait for nothing but
     * `tx`: a nested `write` would wait for ever.
     */
    write<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
    close(): Promise<void>;
}
