import { dayTextToNumber, type ParsedSelection } from '@gallery/api';
import type { Expression, SqlBool } from 'kysely';
import { anyOf, type Queries } from '../platform/database';
import { matchesFilter } from './filter';
import { inDateOrder } from './queries';

/** The ids in a selection that also meet `allowed`, a condition of the access rule. */
export async function resolveSelection(
    db: Queries,
    userId: string,
    { ids, filter, spans, except }: ParsedSelection,
    allowed: Expression<SqlBool>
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
    const rows = await db
        .selectFrom('assets')
        .select('id')
        .where('id', 'in', anyOf([...chosen]))
        .where(allowed)
        .execute();
    return rows.map((row) => row.id);
}
