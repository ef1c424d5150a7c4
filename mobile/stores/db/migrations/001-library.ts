import { PHONE_TILE_PREFIX, PhoneFlag } from '../flags';

const HOUR_MS = 3_600_000;

/*
 * Until a photo's checksum is known, a server tile with the same name and capture time stands for
 * it, or a reinstall would show every photo twice. Time zones differ by whole quarter hours, and by
 * 26 hours at most. This decides only what is drawn, never what is sent.
 */
const LIKENESS = `likeness text as (fileName || ' ' || (takenAtMs / 1000 % 900))`;

const hasServerTile = `exists (select 1 from tiles where id = new.assetId)
    or (new.assetId is null and (new.checksum is null or new.backupState = 'uploading')
        and exists (select 1 from tiles where likeness = new.likeness
            and abs(takenAtMs - new.takenAtMs) <= ${26 * HOUR_MS}))`;

const eraseTile = `delete from tiles where id = '${PHONE_TILE_PREFIX}' || old.deviceAssetId;`;

const drawTile = `insert into tiles (id, takenAtMs, flags, color, ratio, durationSec) values (
    '${PHONE_TILE_PREFIX}' || new.deviceAssetId,
    new.takenAtMs,
    new.flags | ${PhoneFlag.own}
        | iif(new.backupState = 'done', ${PhoneFlag.backedUp}, 0)
        | iif(new.backupState = 'skipped' or ${hasServerTile}, ${PhoneFlag.hidden}, 0),
    0x8e8e93, new.ratio, new.durationSec);`;

/** Changes nothing, but makes the phone's copies of a server tile be drawn again. */
const redrawCopies = (row: 'old' | 'new'): string =>
    `update localAssets set flags = flags where assetId = ${row}.id or likeness = ${row}.likeness;`;

const tally = (row: 'old' | 'new', sign: 1 | -1): string =>
    `insert into dayCounts values (date(${row}.takenAtMs / 1000.0, 'unixepoch'), ${row}.flags, ${sign})
        on conflict do update set total = total + ${sign};`;

const isFromServer = (row: 'old' | 'new'): string => `${row}.flags & ${PhoneFlag.own} = 0`;

export const library: string[] = [
    'create table facts (name text primary key, json text not null)',
    // The server's tiles and the phone's own, in the order of Timeline. Rows are never updated.
    `create table tiles (
        takenAtMs integer not null,
        id text not null unique,
        flags integer not null,
        color integer not null,
        ratio real not null,
        durationSec real,
        city text,
        fileName text,
        ${LIKENESS},
        primary key (takenAtMs, id)
    ) without rowid`,
    'create index tiles_by_likeness on tiles (likeness)',
    `create table dayCounts (
        day text not null,
        flags integer not null,
        total integer not null,
        primary key (day, flags)
    ) without rowid`,
    `create table localAssets (
        deviceAssetId text primary key,
        fileName text not null,
        createdAt integer not null,
        modifiedAt integer not null,
        takenAtMs integer not null,
        flags integer not null,
        ratio real not null,
        durationSec real,
        checksum text,
        motionChecksum text,
        assetId text,
        backupState text not null default 'pending',
        isUnderMark integer not null default 0,
        attempts integer not null default 0,
        notBefore integer not null default 0,
        lastError text,
        ${LIKENESS}
    )`,
    'create index local_by_state on localAssets (backupState, createdAt)',
    'create index local_by_asset on localAssets (assetId)',
    'create index local_by_likeness on localAssets (likeness)',
    'create table transfers (checksum text primary key, path text not null)',
    `create trigger tile_counted after insert on tiles begin ${tally('new', 1)} end`,
    `create trigger tile_uncounted after delete on tiles begin ${tally('old', -1)} end`,
    `create trigger server_tile_added after insert on tiles when ${isFromServer('new')}
        begin ${redrawCopies('new')} end`,
    `create trigger server_tile_removed after delete on tiles when ${isFromServer('old')}
        begin ${redrawCopies('old')} end`,
    `create trigger local_added after insert on localAssets begin ${drawTile} end`,
    `create trigger local_changed after update on localAssets begin ${eraseTile} ${drawTile} end`,
    `create trigger local_removed after delete on localAssets begin ${eraseTile} end`,
];
