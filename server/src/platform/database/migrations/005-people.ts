import type { Migration } from './migration';
import { trigger } from './trigger';

const isListed = (asset: string): string =>
    `${asset}.status = 'ready' and ${asset}."deletedAt" is null`;

/** A photo counts once for a person, however many of their faces it holds. */
const tallyFace = (row: 'old' | 'new', sign: 1 | -1): string => `
    update people set "photoCount" = "photoCount" + ${sign} where id = ${row}."personId"
    and exists (select 1 from assets where id = ${row}."assetId" and ${isListed('assets')})
    and not exists (select 1 from faces where "assetId" = ${row}."assetId"
        and "personId" = ${row}."personId" and id <> ${row}.id);`;

const tallyAsset = (row: 'old' | 'new', sign: 1 | -1): string => `
    update people set "photoCount" = "photoCount" + ${sign} where ${isListed(row)}
    and id in (select "personId" from faces where "assetId" = ${row}.id);`;

export const people: Migration = ({ id, bytes, keyed }, engine) => [
    `create table people (
        id ${id} primary key,
        "ownerId" ${id} not null references users on delete cascade,
        name text not null default '',
        "coverFaceId" ${id},
        "isHidden" integer not null default 0,
        "photoCount" integer not null default 0
    )`,
    `create index people_by_owner on people ("ownerId")`,
    `create table faces (
        id ${id} primary key,
        "assetId" ${id} not null references assets on delete cascade,
        "personId" ${id} references people on delete set null,
        "boxX" double precision not null,
        "boxY" double precision not null,
        "boxW" double precision not null,
        "boxH" double precision not null,
        clarity double precision not null default 1,
        "ownerId" ${id},
        "groupId" ${id},
        version bigint,
        model text not null,
        embedding ${bytes} not null
    )`,
    `create index faces_by_asset on faces ("assetId", "personId")`,
    `create index faces_by_person on faces ("personId", "assetId")`,
    `create index faces_by_version on faces ("ownerId", version, id)`,
    `create table "faceScans" (
        "assetId" ${id} primary key references assets on delete cascade,
        model text not null
    ) ${keyed}`,
    // Before, not after: PostgreSQL runs the latter only when the whole statement is done.
    ...trigger(engine, 'face_added', 'before insert on faces', tallyFace('new', 1)),
    ...trigger(engine, 'face_removed', 'before delete on faces', tallyFace('old', -1)),
    ...trigger(
        engine,
        'face_moved',
        'before update of "personId" on faces',
        tallyFace('old', -1) + tallyFace('new', 1)
    ),
    ...trigger(
        engine,
        'faces_listed',
        'after update of status, "deletedAt" on assets',
        tallyAsset('old', -1) + tallyAsset('new', 1)
    ),
    `create index assets_by_position on assets
        ("ownerId", latitude, longitude, day, "takenAt", id, "isFavorite", color, status, "deletedAt")
        where latitude is not null and status = 'ready' and "deletedAt" is null`,
];
