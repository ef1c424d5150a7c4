import { sql } from 'kysely';
import type { Database, Queries, Transaction } from './database';

const MOST_WRITES_PER_COMMIT = 64;

interface Write {
    work(tx: Transaction): Promise<unknown>;
    resolve(result: unknown): void;
    reject(error: unknown): void;
}

/** Runs one write of a group, and returns how to settle it once the group has committed. */
async function runIsolated(tx: Transaction, write: Write): Promise<() => void> {
    await sql`savepoint one_write`.execute(tx);
    let settle: () => void;
    try {
        const result = await write.work(tx);
        settle = () => write.resolve(result);
    } catch (error) {
        // After some failures, such as a full disk, the whole transaction is already gone.
        await sql`rollback to one_write`.execute(tx).catch(() => Promise.reject(error));
        settle = () => write.reject(error);
    }
    await sql`release one_write`.execute(tx);
    return settle;
}

/** The writes that arrive during one commit share the next, and so share its disk sync. */
export function groupCommits(
    writer: Queries,
    takeTurn?: (tx: Transaction) => Promise<unknown>
): { write: Database['write']; drained(): Promise<void> } {
    const waiting: Write[] = [];
    let draining: Promise<void> | undefined;

    async function commit(group: Write[]): Promise<void> {
        const settlers = await writer.transaction().execute(async (tx) => {
            await takeTurn?.(tx);
            const done: (() => void)[] = [];
            for (const write of group) done.push(await runIsolated(tx, write));
            return done;
        });
        for (const settle of settlers) settle();
    }

    async function drain(): Promise<void> {
        while (waiting.length > 0) {
            const group = waiting.splice(0, MOST_WRITES_PER_COMMIT);
            await commit(group).catch((error) => {
                for (const write of group) write.reject(error);
            });
        }
        draining = undefined;
    }

    return {
        write: <Result>(work: (tx: Transaction) => Promise<Result>) =>
            new Promise<Result>((resolve, reject) => {
                waiting.push({ work, resolve, reject });
                draining ??= drain();
            }),
        drained: async () => draining,
    };
}
