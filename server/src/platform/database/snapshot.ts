import { randomUUID } from 'node:crypto';
import { rename, rm } from 'node:fs/promises';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { syncToDisk } from '../storage/disk';
import type { Database, Engine, Queries, Transaction } from './database';
import { appliedCount, migrate } from './migrate';
import { migrations } from './migrations';
import { openSqlite } from './sqlite';

// A snapshot is an SQLite file whichever engine it came from, so it loads into either.

const ROWS_AT_ONCE = 500;

interface Table {
    name: string;
    key: string[];
}

/** In order of creation, which puts each after those that it refers to. */
async function tablesOf(sqlite: Queries): Promise<Table[]> {
    const { rows } = await sql<{ name: string; key: string }>`
        select name, (select json_group_array(name order by pk) from pragma_table_info(master.name)
            where pk > 0) as key
        from sqlite_master as master where type = 'table' and name not like 'sqlite%'
        order by rowid`.execute(sqlite);
    return rows.map(({ name, key }) => ({ name, key: JSON.parse(key) }));
}

/** The totals that triggers keep are copied like any other rows, and must not be counted again. */
async function withoutTriggers(
    tx: Transaction,
    engine: Engine,
    tables: Table[],
    work: () => Promise<void>
): Promise<void> {
    const run = async (statements: string[]): Promise<void> => {
        for (const statement of statements) await sql.raw(statement).execute(tx);
    };
    if (engine === 'postgres') {
        await run(tables.map(({ name }) => `alter table "${name}" disable trigger user`));
        await work();
        return run(tables.map(({ name }) => `alter table "${name}" enable trigger user`));
    }
    const { rows } = await sql<{ name: string; sql: string }>`
        select name, sql from sqlite_master where type = 'trigger' order by rowid`.execute(tx);
    await run(rows.map(({ name }) => `drop trigger "${name}"`));
    await work();
    await run(rows.map((trigger) => trigger.sql));
}

async function copyTable(from: Queries, to: Transaction, { name, key }: Table): Promise<void> {
    const keyColumns = sql.join(key.map((column) => sql.ref(column)));
    await sql`delete from ${sql.table(name)}`.execute(to);
    for (let isAfterLast = sql`true`; ; ) {
        const { rows } = await sql<Record<string, unknown>>`select * from ${sql.table(name)}
            where ${isAfterLast} order by ${keyColumns} limit ${ROWS_AT_ONCE}`.execute(from);
        const last = rows.at(-1);
        if (!last) return;
        await to
            .insertInto(name as never)
            .values(rows as never)
            .execute();
        isAfterLast = sql`(${keyColumns}) > (${sql.join(key.map((column) => last[column]))})`;
    }
}

function copyTables(from: Queries, to: Database, tables: Table[]): Promise<void> {
    return to.write((tx) =>
        withoutTriggers(tx, to.engine, tables, async () => {
            for (const table of tables) await copyTable(from, tx, table);
        })
    );
}

async function copyFromPostgres(db: Database, path: string): Promise<void> {
    const copy = openSqlite(path);
    await db.read
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute(async (frozen) => {
            await migrate(copy, migrations.slice(0, await appliedCount(frozen)));
            await copyTables(frozen, copy, await tablesOf(copy.read));
        })
        .finally(copy.close);
}

async function copyFromSqlite(db: Database, path: string): Promise<void> {
    const { rows } = await sql<{ file: string }>`select file from pragma_database_list`.execute(
        db.read
    );
    const source = new Sqlite(rows[0]?.file, { readonly: true });
    try {
        source.prepare('vacuum into ?').run(path);
    } finally {
        source.close();
    }
}

/** Writes the database as it is at one instant, while others go on writing to it. */
export async function saveSnapshot(db: Database, path: string): Promise<void> {
    const draft = `${path}.${randomUUID()}`;
    try {
        await (db.engine === 'sqlite' ? copyFromSqlite : copyFromPostgres)(db, draft);
        await syncToDisk(draft);
        await rename(draft, path);
    } finally {
        await rm(draft, { force: true });
    }
}

/** Replaces all that `db` holds, in one transaction. Both must be in this release's format. */
export async function loadSnapshot(snapshot: Database, db: Database): Promise<void> {
    await copyTables(snapshot.read, db, await tablesOf(snapshot.read));
    // Until autovacuum came by, queries would be planned for empty tables.
    if (db.engine === 'postgres') await sql`analyze`.execute(db.scan);
}
