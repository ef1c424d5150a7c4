import type { Migration } from './migration';
import { trigger } from './trigger';

const SHOWN = `status = 'ready' and "deletedAt" is null`;

/** Adds the asset in `row` to the running totals, or with a sign of -1 takes it out. */
const tally = (row: 'old' | 'new', sign: 1 | -1): string => `
    insert into "dayCounts"
    select ${row}."ownerId", ${row}.day, ${sign},
        case when ${row}.type = 'video' then ${sign} else 0 end,
        ${sign} * ${row}."isFavorite", ${sign} * ${row}."isScreenshot"
    where ${row}.status = 'ready' and ${row}."deletedAt" is null
    on conflict ("ownerId", day) do update set
        total = "dayCounts".total + excluded.total,
        videos = "dayCounts".videos + excluded.videos,
        favorites = "dayCounts".favorites + excluded.favorites,
        screenshots = "dayCounts".screenshots + excluded.screenshots;`;

const charge = (row: 'old' | 'new', sign: 1 | -1): string =>
    `update users set "usedBytes" = "usedBytes" + ${sign} * ${row}."byteSize"
    where id = ${row}."ownerId";`;

export const assets: Migration = ({ id, keyed }, engine) => [
    `create table assets (
        id ${id} primary key,
        "ownerId" ${id} not null references users,
        status text not null,
        "deletedAt" bigint,
        version bigint not null,
        "takenAt" bigint not null,
        day integer not null,
        type text not null,
        "isFavorite" integer not null default 0,
        "isScreenshot" integer not null default 0,
        "isLive" integer not null default 0,
        color integer,
        width integer not null default 0,
        height integer not null default 0,
        "durationSec" double precision,
        latitude double precision,
        longitude double precision,
        city text,
        region text,
        country text,
        make text,
        model text,
        timezone text,
        "dateSource" text not null,
        description text not null default '',
        "mimeType" text not null,
        checksum ${id} not null,
        "byteSize" bigint not null,
        "deviceAssetId" text,
        "originalFileName" text not null,
        "fileCreatedAt" text not null,
        "createdAt" bigint not null,
        sidecar text,
        problem text,
        "liveContentId" text,
        "companionOf" ${id},
        "storageKey" text not null,
        "thumbKey" text,
        "previewKey" text,
        "playbackKey" text
    )`,
    `create unique index assets_by_checksum on assets ("ownerId", checksum)`,
    // Answers a check of checksums without reading the table.
    `create index assets_held on assets ("ownerId", checksum, "deletedAt", id)`,
    `create index assets_by_version on assets ("ownerId", version, id)`,
    // Holds all of a tile, so that a page of the timeline never reads the table.
    `create index assets_by_date on assets ("ownerId", day, "takenAt", id, type, "isFavorite",
        "isScreenshot", "isLive", color, width, height, "durationSec", city, region, country,
        status, "deletedAt")
        where ${SHOWN}`,
    `create index assets_trashed on assets ("ownerId", "deletedAt") where "deletedAt" is not null`,
    `create index assets_processing on assets ("ownerId") where status = 'processing'`,
    `create index assets_by_live_id on assets ("ownerId", "liveContentId")
        where "liveContentId" is not null`,
    `create index assets_by_still on assets ("companionOf") where "companionOf" is not null`,
    `create table "dayCounts" (
        "ownerId" ${id} not null references users on delete cascade,
        day integer not null,
        total integer not null,
        videos integer not null,
        favorites integer not null,
        screenshots integer not null,
        primary key ("ownerId", day)
    ) ${keyed}`,
    ...trigger(engine, 'asset_added', 'after insert on assets', tally('new', 1) + charge('new', 1)),
    ...trigger(
        engine,
        'asset_removed',
        'after delete on assets',
        tally('old', -1) + charge('old', -1)
    ),
    ...trigger(
        engine,
        'asset_changed',
        'after update of status, "deletedAt", day, type, "isFavorite", "isScreenshot" on assets',
        tally('old', -1) + tally('new', 1)
    ),
    `create table "purgedAssets" (
        id ${id} primary key,
        "ownerId" ${id} not null references users on delete cascade,
        checksum ${id} not null,
        version bigint not null
    )`,
    `create index purged_by_checksum on "purgedAssets" ("ownerId", checksum)`,
    `create index purged_by_version on "purgedAssets" ("ownerId", version, id)`,
    `create table "doomedFiles" (key ${id} primary key) ${keyed}`,
    `create table downloads (
        id ${id} primary key,
        "userId" ${id} not null references users on delete cascade,
        "assetIds" text not null,
        "expiresAt" bigint not null
    )`,
];
