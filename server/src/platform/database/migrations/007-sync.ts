import type { Migration } from './migration';

export const sync: Migration = ({ id, keyed }) => [
    `create table "syncMarks" (
        id ${id} primary key,
        "userId" ${id} not null references users on delete cascade,
        version bigint not null,
        "createdAt" bigint not null
    ) ${keyed}`,
    `create table uploads (
        id ${id} primary key,
        "userId" ${id} not null references users on delete cascade,
        "byteSize" bigint not null,
        received bigint not null,
        metadata text not null,
        "assetId" ${id},
        "touchedAt" bigint not null
    )`,
    `create index uploads_unfinished on uploads ("userId") where "assetId" is null`,
    // No reference to the upload: the row must outlive it, until the file is removed too.
    `create table "uploadParts" (
        key ${id} primary key,
        "uploadId" ${id} not null,
        start bigint
    ) ${keyed}`,
    `create index parts_by_upload on "uploadParts" ("uploadId", start)`,
];
