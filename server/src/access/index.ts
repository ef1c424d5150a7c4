import { type Expression, type RawBuilder, type SqlBool, sql } from 'kysely';

/*
 * The one rule of who may see which asset. A user sees their own assets, and the untrashed assets in
 * the albums and spaces that they belong to. Only the owner changes, deletes or shares an asset.
 * Being admin gives nothing here. Each condition is about the row `assets` of the query that uses it.
 */

type Condition = Expression<SqlBool>;

export const albumsOf = (userId: string): RawBuilder<string> =>
    sql`(select id from albums where "ownerId" = ${userId}
        union all select "albumId" from "albumMembers" where "userId" = ${userId})`;

export const spacesOf = (userId: string): RawBuilder<string> =>
    sql`(select "spaceId" from "spaceMembers" where "userId" = ${userId})`;

export const ownedBy = (userId: string): Condition => sql`assets."ownerId" = ${userId}`;

/** In lists at all. Spelled with literals, as the partial index `assets_by_date` is. */
export const isListed: Condition = sql`assets.status = 'ready' and assets."deletedAt" is null`;

const isSharedWith = (userId: string): Condition =>
    sql`(exists (select 1 from "albumAssets"
            where "assetId" = assets.id and "albumId" in ${albumsOf(userId)})
        or exists (select 1 from "spaceAssets"
            where "assetId" = assets.id and "spaceId" in ${spacesOf(userId)}))`;

/** May read the asset's details and files. Owners may also in the trash. */
export const mayOpen = (userId: string): Condition =>
    sql`(${ownedBy(userId)} or (${isListed} and ${isSharedWith(userId)}))`;

/** Appears in the user's lists and searches: their library, and what is shared with them. */
export const isListedFor = (userId: string): Condition =>
    sql`${isListed} and (${ownedBy(userId)} or ${isSharedWith(userId)})`;

export const isInOwnLibrary = (userId: string): Condition =>
    sql`${ownedBy(userId)} and ${isListed}`;

export const isInOwnTrash = (userId: string): Condition =>
    sql`${ownedBy(userId)} and assets."deletedAt" is not null and assets.status <> 'companion'`;

export const isInAlbum = (userId: string, albumId: string): Condition =>
    sql`${isListed} and assets.id in (select "assetId" from "albumAssets"
        where "albumId" = ${albumId} and "albumId" in ${albumsOf(userId)})`;

export const isInSpace = (userId: string, spaceId: string): Condition =>
    sql`${isListed} and assets.id in (select "assetId" from "spaceAssets"
        where "spaceId" = ${spaceId} and "spaceId" in ${spacesOf(userId)})`;
