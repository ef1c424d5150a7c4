import type { AssetFilter } from '@gallery/api';
import { type Expression, type RawBuilder, type SqlBool, sql } from 'kysely';
import { isEntryFor, isMember, isSharedEntry } from '../access';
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

const withoutBlanks = (filter: AssetFilter): AssetFilter =>
    Object.fromEntries(
        Object.entries(filter).filter(([, value]) =>
            Array.isArray(value) ? value.length > 0 : value
        )
    );

const isEmpty = (filter: AssetFilter): boolean => Object.keys(withoutBlanks(filter)).length === 0;

/** Dates and people need only `day` and `id`, so they thin the rows out before any asset is read. */
function narrowed(rows: DatedList['rows'], facts: AssetFilter): DatedList['rows'] {
    const { dates, withoutDates, people, withoutPeople, ...rest } = facts;
    const thinned = sql`select * from (${rows}) as assets
        where ${matchesFacts({ dates, withoutDates, people, withoutPeople })}`;
    if (isEmpty(rest)) return thinned;
    return assetRows(
        sql`assets.id in (select id from (${thinned}) as thinned) and ${matchesFacts(rest)}`
    );
}

function ownList(userId: string, facts: AssetFilter): DatedList {
    const lone = facts.people?.find((group) => group.length === 1);
    if (lone) {
        const photos = sql`select "assetId" as id, day, "takenAt" from "personAssets"
            where "personId" = ${lone[0]} and "ownerId" = ${userId}`;
        const people = facts.people?.filter((group) => group !== lone);
        return { rows: narrowed(photos, { ...facts, people }) };
    }
    if (facts.bounds) {
        // The sum keeps the planner off the index by date, which lacks the positions.
        const within = matchesFilter(userId, facts);
        return { rows: sql`select id, day + 0 as day, "takenAt" from assets where ${within}` };
    }
    const rows = assetRows(matchesFilter(userId, facts));
    const count = OWN_COUNTS[JSON.stringify(withoutBlanks(facts))];
    if (!count) return { rows };
    const readyCounts = sql`select day, ${sql.raw(count)} as count from "dayCounts"
        where "ownerId" = ${userId} and ${sql.raw(count)} > 0`;
    return { rows, readyCounts };
}

function collectionList(userId: string, id: string, facts: AssetFilter): DatedList {
    const rows = entryRows(isEntryFor(userId, id));
    if (!isEmpty(facts)) return { rows: narrowed(rows, facts) };
    const readyCounts = sql`select day, total as count from "collectionDays"
        where "collectionId" = ${id} and total > 0 and ${isMember(userId, id)}`;
    return { rows, readyCounts };
}

/** The same assets as `matchesFilter` gives, from whichever index already has them in order. */
export function datedList(userId: string, filter: AssetFilter): DatedList {
    const { scope, albumId, spaceId, ...facts } = filter;
    const [within, alsoWithin] = [albumId, spaceId].filter((id) => id !== undefined);
    if (within && !alsoWithin && (scope ?? 'all') === 'all')
        return collectionList(userId, within, facts);
    if (within && !alsoWithin && scope === 'own') {
        const own = sql<SqlBool>`${isEntryFor(userId, within)} and "ownerId" = ${userId}`;
        return { rows: narrowed(entryRows(own), facts) };
    }
    if (within || scope === 'trash') return { rows: assetRows(matchesFilter(userId, filter)) };
    const own = ownList(userId, facts);
    if (scope !== 'all') return own;
    // Two parts, since no index serves "own or shared".
    const shared = narrowed(entryRows(isSharedEntry(userId)), facts);
    return {
        rows: sql`${own.rows} union all select * from (select distinct * from (${shared}) as entries) as shared`,
    };
}
