import type { Migration } from './migration';

export const search: Migration = ({ id, bytes }) => [
    `create table embeddings (
        "assetId" ${id} not null references assets on delete cascade,
        "momentMs" integer not null,
        model text not null,
        vector ${bytes} not null,
        version bigint not null,
        primary key ("assetId", model, "momentMs")
    )`,
];
