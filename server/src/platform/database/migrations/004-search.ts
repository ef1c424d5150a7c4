import type { Migration } from './migration';

export const search: Migration = ({ id, bytes }) => [
    `create table embeddings (
        "assetId" ${id} primary key references assets on delete cascade,
        model text not null,
        version bigint not null,
        frames ${bytes} not null
    )`,
    `create index embeddings_by_version on embeddings (model, version, "assetId")`,
    `create table moments (
        "assetId" ${id} not null references assets on delete cascade,
        "atMs" integer not null,
        thumbnail ${bytes} not null,
        primary key ("assetId", "atMs")
    )`,
    `create table writings (
        "assetId" ${id} primary key references assets on delete cascade,
        version bigint not null,
        text text not null
    )`,
    `create index writings_by_version on writings (version, "assetId") where text <> ''`,
];
