import type { Migration } from './migration';

export const people: Migration = ({ id, bytes }) => [
    `create table people (
        id ${id} primary key,
        "ownerId" ${id} not null references users on delete cascade,
        name text not null default '',
        "coverFaceId" ${id},
        "isHidden" integer not null default 0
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
        model text not null,
        embedding ${bytes} not null
    )`,
    `create index faces_by_asset on faces ("assetId", "personId")`,
    `create index faces_by_person on faces ("personId", "assetId")`,
];
