import type { Engine } from '../database';
import type { Migration } from './migration';
import { trigger } from './trigger';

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

/** Once a statement on PostgreSQL, which slows with each update of one row in a transaction. */
function keepTotals(engine: Engine, event: string, rows: Row[]): string[] {
    const [name, when] = [`collection_${event}`, `after ${event} on "collectionAssets"`];
    const body = rows.map((row) => tally(engine, row)).join('');
    if (engine === 'sqlite') return trigger(engine, name, when, body);
    const changed = rows.map((row) => `${row} table as ${row}_rows`).join(' ');
    return [
        `create function ${name}() returns trigger language plpgsql
            as $$ begin ${body} return null; end $$`,
        `create trigger ${name} ${when} referencing ${changed} execute function ${name}()`,
    ];
}

const REDATED = 'after update of status, "deletedAt", day, "takenAt" on assets';

const isListed = (asset: string): string =>
    `${asset}.status = 'ready' and ${asset}."deletedAt" is null`;

/** Each person's listed photos in date order, so that their list opens like a collection's. */
function personAssets({ id, keyed }: Parameters<Migration>[0], engine: Engine): string[] {
    const enter = (faces: string): string => `insert into "personAssets"
        select "personId", assets."ownerId", day, "takenAt", "assetId"
        from faces join assets on assets.id = "assetId"
        where ${faces} and "personId" is not null and ${isListed('assets')} on conflict do nothing;`;
    const leave = `delete from "personAssets" where "personId" = old."personId"
        and ("ownerId", day, "takenAt", "assetId") =
            (select "ownerId", day, "takenAt", id from assets where id = old."assetId")
        and not exists (select 1 from faces
            where "assetId" = old."assetId" and "personId" = old."personId");`;
    return [
        `create table "personAssets" (
            "personId" ${id} not null references people on delete cascade,
            "ownerId" ${id} not null,
            day integer not null,
            "takenAt" bigint not null,
            "assetId" ${id} not null,
            primary key ("personId", "ownerId", day, "takenAt", "assetId")
        ) ${keyed}`,
        ...trigger(engine, 'person_seen', 'after insert on faces', enter('faces.id = new.id')),
        ...trigger(engine, 'person_unseen', 'after delete on faces', leave),
        ...trigger(
            engine,
            'person_changed',
            'after update of "personId" on faces',
            leave + enter('faces.id = new.id')
        ),
        ...trigger(
            engine,
            'person_asset_changed',
            REDATED,
            `delete from "personAssets"
                where "personId" in (select "personId" from faces where "assetId" = old.id)
                and "ownerId" = old."ownerId" and day = old.day and "takenAt" = old."takenAt"
                and "assetId" = old.id;
            ${enter('assets.id = new.id')}`
        ),
    ];
}

export const sharing: Migration = (types, engine) => {
    const { id, keyed } = types;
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
            REDATED,
            `update "collectionAssets" set day = new.day, "takenAt" = new."takenAt", "isListed" =
                case when ${isListed('new')} then 1 else 0 end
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
        ...personAssets(types, engine),
    ];
};
