import { dayTextToNumber, type ParsedSelection } from '@gallery/api';
import { type Expression, type SqlBool, sql } from 'kysely';
import { anyOf, type Queries } from '../platform/database';
import { matchesFilter } from './filter';
import { inDateOrder } from './queries';

/** Every id that a selection names. The caller may have no right to some of them. */
export async function idsOfSelection(
    db: Queries,
    userId: string,
    { ids, filter, spans, except }: ParsedSelection
): Promise<string[]> {
    const chosen = new Set(ids);
    if (spans.length > 0) {
        const days = spans.map((span) => dayTextToNumber(span.day));
        const rows = await inDateOrder(
            db
                .selectFrom('assets')
                .select(['id', 'day'])
                .where(matchesFilter(userId, filter))
                .where('day', 'in', days)
        ).execute();
        const idsByDay = new Map<number, string[]>(days.map((day) => [day, []]));
        for (const row of rows) idsByDay.get(row.day)?.push(row.id);
        for (const { day, offset, count = Infinity } of spans) {
            const ofDay = idsByDay.get(dayTextToNumber(day)) ?? [];
            for (const id of ofDay.slice(offset, offset + count)) chosen.add(id);
        }
    }
    for (const id of except) chosen.delete(id);
    return [...chosen];
}

/** `allowed` is a condition of the access rule. "Is true" keeps SQLite off the owner's whole index. */
export const isAllowedAmong = (ids: string[], allowed: Expression<SqlBool>): Expression<SqlBool> =>
    sql`assets.id in ${anyOf(ids)} and (${allowed}) is true`;

export async function onlyAllowed(
    db: Queries,
    ids: string[],
    allowed: Expression<SqlBool>
): Promise<string[]> {
    const rows = await db
        .selectFrom('assets')
        .select('id')
        .where(isAllowedAmong(ids, allowed))
        .execute();
    return rows.map((row) => row.id);
}

export const resolveSelection = async (
    db: Queries,
    userId: string,
    selection: ParsedSelection,
    allowed: Expression<SqlBool>
): Promise<string[]> => onlyAllowed(db, await idsOfSelection(db, userId, selection), allowed);
