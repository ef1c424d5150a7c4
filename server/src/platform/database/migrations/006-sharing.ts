import type { Engine } from '../database';
import type { Migration } from './migration';

type Row = 'old' | 'new';

/** Adds rows of `collectionAssets` to the running totals, or takes the `old` ones out. */
function tally(engine: Engine, row: Row): string {
    const sign = row === 'old' ? -1 : 1;
    const totals =
        engine === 'sqlite'
            ? `select id, ${row}.day, ${sign} from collections
                where id = ${row}."collectionId" and ${row}."isListed" = 1`
            : `select id, day, ${sign} * count(*) from ${row}_rows
                join collections on id = "collectionId" where "isListed" = 1 group by id, day`;
    return `insert into "collectionDays" ${totals} on conflict ("collectionId", day)
        do update set total = "collectionDays".total + excluded.total;`;
}

/** `firing` is what PostgreSQL needs to know besides: SQLite's triggers are always per row. */
const trigger = (
    engine: Engine,
    name: string,
    on: string,
    firing: string,
    body: string
): string[] =>
    engine === 'sqlite'
        ? [`create trigger ${name} after ${on} begin ${body} end`]
        : [
              `create function ${name}() returns trigger language plpgsql
                  as $$ begin ${body} return null; end $$`,
              `create trigger ${name} after ${on} ${firing} execute function ${name}()`,
          ];

/** Once a statement on PostgreSQL, which slows with each update of one row in a transaction. */
const keepTotals = (engine: Engine, event: string, rows: Row[]): string[] =>
    trigger(
        engine,
        `collection_${event}`,
        `${event} on "collectionAssets"`,
        `referencing ${rows.map((row) => `${row} table as ${row}_rows`).join(' ')}`,
        rows.map((row) => tally(engine, row)).join('')
    );

export const sharing: Migration = ({ id, keyed }, engine) => {
    const of = (table: string): string => `${id} not null references ${table} on delete cascade`;
    return [
        `create table collections (
            id ${id} primary key,
            kind text not null,
            title text not null,
            "createdById" ${id} references users on delete set null,
            "createdAt" bigint not null
        )`,
        `create table "collectionMembers" (
            "collectionId" ${of('collections')},
            "userId" ${of('users')},
            role text not null,
            "joinedAt" bigint not null,
            primary key ("collectionId", "userId")
        ) ${keyed}`,
        `create index collections_by_member on "collectionMembers" ("userId")`,
        `create table "collectionAssets" (
            "assetId" ${of('assets')},
            "collectionId" ${of('collections')},
            "ownerId" ${id} not null,
            "isListed" integer not null,
            day integer not null,
            "takenAt" bigint not null,
            "addedAt" bigint not null,
            primary key ("assetId", "collectionId")
        ) ${keyed}`,
        `create index collection_by_date on "collectionAssets"
            ("collectionId", "isListed", day, "takenAt", "assetId", "ownerId")`,
        `create table "collectionDays" (
            "collectionId" ${of('collections')},
            day integer not null,
            total integer not null,
            primary key ("collectionId", day)
        ) ${keyed}`,
        ...keepTotals(engine, 'insert', ['new']),
        ...keepTotals(engine, 'delete', ['old']),
        ...keepTotals(engine, 'update', ['old', 'new']),
        ...trigger(
            engine,
            'collected_asset_changed',
            'update of status, "deletedAt", day, "takenAt" on assets',
            'for each row',
            `update "collectionAssets" set day = new.day, "takenAt" = new."takenAt", "isListed" =
                case when new.status = 'ready' and new."deletedAt" is null then 1 else 0 end
            where "assetId" = new.id;`
        ),
        `create table activities (
            id ${id} primary key,
            "spaceId" ${of('collections')},
            position bigint not null,
            "userId" ${of('users')},
            type text not null,
            "assetId" ${id} references assets on delete cascade,
            "sampleAssetId" ${id},
            text text,
            count integer,
            "createdAt" bigint not null
        )`,
        `create index activities_by_space on activities ("spaceId", position)`,
        `create index activities_by_asset on activities ("assetId", "spaceId", position)`,
        `create table "shareLinks" (
            id ${id} primary key,
            key ${id} not null unique,
            "ownerId" ${id} references users on delete set null,
            "collectionId" ${id} references collections on delete set null,
            "expiresAt" bigint,
            "allowDownload" integer not null,
            "passwordHash" text,
            "createdAt" bigint not null
        )`,
        `create index links_by_owner on "shareLinks" ("ownerId")`,
    ];
};
