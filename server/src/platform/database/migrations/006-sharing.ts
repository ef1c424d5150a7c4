import type { Migration } from './migration';

export const sharing: Migration = ({ id, keyed }) => {
    const of = (table: string): string => `${id} not null references ${table} on delete cascade`;
    return [
        `create table albums (
            id ${id} primary key,
            "ownerId" ${of('users')},
            title text not null,
            "coverAssetId" ${id},
            "createdAt" bigint not null
        )`,
        `create index albums_by_owner on albums ("ownerId")`,
        `create table "albumAssets" (
            "albumId" ${of('albums')},
            "assetId" ${of('assets')},
            primary key ("albumId", "assetId")
        ) ${keyed}`,
        `create index albums_by_asset on "albumAssets" ("assetId")`,
        `create table "albumMembers" (
            "albumId" ${of('albums')},
            "userId" ${of('users')},
            role text not null,
            primary key ("albumId", "userId")
        ) ${keyed}`,
        `create index albums_by_member on "albumMembers" ("userId")`,
        `create table spaces (
            id ${id} primary key,
            name text not null,
            "createdById" ${id} references users on delete set null,
            "createdAt" bigint not null
        )`,
        `create table "spaceMembers" (
            "spaceId" ${of('spaces')},
            "userId" ${of('users')},
            role text not null,
            "joinedAt" bigint not null,
            primary key ("spaceId", "userId")
        ) ${keyed}`,
        `create index spaces_by_member on "spaceMembers" ("userId")`,
        `create table "spaceAssets" (
            "spaceId" ${of('spaces')},
            "assetId" ${of('assets')},
            "addedById" ${id} not null,
            "addedAt" bigint not null,
            primary key ("spaceId", "assetId")
        ) ${keyed}`,
        `create index spaces_by_asset on "spaceAssets" ("assetId")`,
        `create table activities (
            id ${id} primary key,
            "spaceId" ${of('spaces')},
            "userId" ${of('users')},
            type text not null,
            "assetId" ${id} references assets on delete set null,
            text text,
            "createdAt" bigint not null
        )`,
        `create index activities_by_space on activities ("spaceId", "createdAt")`,
        `create index activities_by_asset on activities ("assetId")`,
        `create table "shareLinks" (
            id ${id} primary key,
            key ${id} not null unique,
            "ownerId" ${of('users')},
            "albumId" ${id} references albums on delete cascade,
            "expiresAt" bigint,
            "allowDownload" integer not null,
            "passwordHash" text,
            revoked integer not null default 0,
            "createdAt" bigint not null
        )`,
        `create table "shareLinkAssets" (
            "linkId" ${of('"shareLinks"')},
            "assetId" ${of('assets')},
            primary key ("linkId", "assetId")
        ) ${keyed}`,
        `create index links_by_asset on "shareLinkAssets" ("assetId")`,
    ];
};
