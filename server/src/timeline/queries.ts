import {
    type AssetFilter,
    type DayCounts,
    dayNumberToText,
    dayTextToNumber,
    notFound,
    type Tile,
} from '@gallery/api';
import { type Expression, type SelectQueryBuilder, sql } from 'kysely';
import type { Database, Queries, Tables } from '../platform/database';
import { matchesFilter } from './filter';
import { tileFields } from './tiles';

export const inDateOrder = <Row>(query: SelectQueryBuilder<Tables, 'assets', Row>) =>
    query
        .orderBy('assets.day', 'desc')
        .orderBy('assets.takenAt', 'desc')
        .orderBy('assets.id', 'desc');

/** The views of the user's own library whose counts the table `dayCounts` keeps ready. */
const READY_COUNTS: Record<string, Expression<number>> = {
    '{}': sql`total`,
    '{"kinds":["video"]}': sql`videos`,
    '{"kinds":["favorite"]}': sql`favorites`,
    '{"withoutKinds":["screenshot"]}': sql`total - screenshots`,
};

const readyCount = ({ scope = 'own', ...rest }: AssetFilter): Expression<number> | undefined =>
    scope === 'own' ? READY_COUNTS[JSON.stringify(rest)] : undefined;

export async function countDays(
    db: Database,
    userId: string,
    filter: AssetFilter
): Promise<DayCounts> {
    const ready = readyCount(filter);
    const perDay = ready
        ? db.read
              .selectFrom('dayCounts')
              .select(['day', sql`${ready}`.as('count')])
              .where('ownerId', '=', userId)
              .where(ready, '>', 0)
        : db.read
              .selectFrom('assets')
              .select(['day', sql`count(*)`.as('count')])
              .where(matchesFilter(userId, filter))
              .groupBy('day');
    // As one string, since making an object of each of thousands of rows costs more than the query.
    const { rows } = await sql<{ pairs: string | null }>`
        select string_agg(cast(day as text) || ',' || cast(count as text), ',' order by day desc)
        as pairs from ${perDay.as('per_day')}`.execute(ready ? db.read : db.scan);
    const pairs: number[] = JSON.parse(`[${rows[0]?.pairs ?? ''}]`);
    return {
        days: pairs.filter((_, at) => at % 2 === 0).map(dayNumberToText),
        counts: pairs.filter((_, at) => at % 2 === 1),
    };
}

export function listTiles(
    db: Database,
    userId: string,
    page: { filter: AssetFilter; day?: string; offset: number; limit: number }
): Promise<Tile[]> {
    const query = (readyCount(page.filter) ? db.read : db.scan)
        .selectFrom('assets')
        .select(tileFields(userId))
        .where(matchesFilter(userId, page.filter))
        .where('assets.day', '<=', dayTextToNumber(page.day ?? '9999-12-31'));
    return inDateOrder(query).limit(page.limit).offset(page.offset).execute();
}

export async function locateAsset(
    db: Queries,
    userId: string,
    filter: AssetFilter,
    id: string
): Promise<{ day: string; offset: number }> {
    const list = db.selectFrom('assets').where(matchesFilter(userId, filter));
    const asset = await list.select(['day', 'takenAt']).where('id', '=', id).executeTakeFirst();
    if (!asset) throw notFound('Photo');
    const { offset } = await list
        .select((eb) => eb.fn.countAll<number>().as('offset'))
        .where('day', '=', asset.day)
        .where(sql<boolean>`("takenAt", id) > (${asset.takenAt}, ${id})`)
        .executeTakeFirstOrThrow();
    return { day: dayNumberToText(asset.day), offset };
}

export async function libraryVersionOf(db: Queries, userId: string): Promise<number> {
    const { rows } = await sql<{ version: number }>`
        select max(version) as version from (
            select coalesce(max(version), 0) as version from assets where "ownerId" = ${userId}
            union all select max(version) from "purgedAssets" where "ownerId" = ${userId}
        ) as latest`.execute(db);
    return rows[0]?.version ?? 0;
}
