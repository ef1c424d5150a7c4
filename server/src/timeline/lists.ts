import type { AssetFilter } from '@gallery/api';
import { type Expression, type RawBuilder, type SqlBool, sql } from 'kysely';
import { isEntryFor, isMember, isSharedWith } from '../access';
import { matchesFacts, matchesFilter } from './filter';

/** Where a dated list is read from. Both members are `select` statements. */
export interface DatedList {
    /** `id`, `day` and `takenAt`, in no order. */
    rows: RawBuilder<unknown>;
    /** `day` and `count`, where triggers keep them ready. */
    readyCounts?: RawBuilder<unknown>;
}

/** The views of the user's own library whose counts the table `dayCounts` holds. */
const OWN_COUNTS: Record<string, string> = {
    '{}': 'total',
    '{"kinds":["video"]}': 'videos',
    '{"kinds":["favorite"]}': 'favorites',
    '{"withoutKinds":["screenshot"]}': 'total - screenshots',
};

const assetRows = (condition: Expression<SqlBool>): RawBuilder<unknown> =>
    sql`select id, day, "takenAt" from assets where ${condition}`;

export const entryRows = (condition: Expression<SqlBool>): RawBuilder<unknown> =>
    sql`select "assetId" as id, day, "takenAt" from "collectionAssets" where ${condition}`;

const isEmpty = (filter: AssetFilter): boolean => Object.keys(filter).length === 0;

function ownList(userId: string, facts: AssetFilter): DatedList {
    const { people, ...rest } = facts;
    const [personId, another] = people?.flat() ?? [];
    if (personId && !another && isEmpty(rest)) {
        return {
            rows: sql`select "assetId" as id, day, "takenAt" from "personAssets"
                where "personId" = ${personId} and "ownerId" = ${userId}`,
        };
    }
    const count = OWN_COUNTS[JSON.stringify(facts)];
    return {
        rows: assetRows(matchesFilter(userId, facts)),
        readyCounts: count
            ? sql`select day, ${sql.raw(count)} as count from "dayCounts"
                where "ownerId" = ${userId} and ${sql.raw(count)} > 0`
            : undefined,
    };
}

const collectionList = (userId: string, id: string): DatedList => ({
    rows: entryRows(isEntryFor(userId, id)),
    readyCounts: sql`select day, total as count from "collectionDays"
        where "collectionId" = ${id} and total > 0 and ${isMember(userId, id)}`,
});

/** The same assets as `matchesFilter` gives, from whichever index already has them in order. */
export function datedList(userId: string, filter: AssetFilter): DatedList {
    const { scope, albumId, spaceId, ...given } = filter;
    const facts: AssetFilter = Object.fromEntries(
        Object.entries(given).filter(
            ([, value]) => value && !(Array.isArray(value) && value.length === 0)
        )
    );
    const [within, alsoWithin] = [albumId, spaceId].filter((id) => id !== undefined);
    if (within && !alsoWithin && (scope ?? 'all') === 'all' && isEmpty(facts)) {
        return collectionList(userId, within);
    }
    if (within || scope === 'trash') return { rows: assetRows(matchesFilter(userId, filter)) };
    const own = ownList(userId, facts);
    if (scope !== 'all') return own;
    // Two parts, since no index serves "own or shared".
    const shared = assetRows(sql`${isSharedWith(userId)} and ${matchesFacts(facts)}`);
    return { rows: sql`${own.rows} union all ${shared}` };
}
