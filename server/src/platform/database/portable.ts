import { type RawBuilder, sql } from 'kysely';

/** Booleans are stored as 0 and 1, since SQLite cannot bind them. */
export type Flag = 0 | 1;

export const flag = (value: boolean): Flag => (value ? 1 : 0);

/** Every id is a UUID, so a list of them needs no separator. */
export const ID_LENGTH = 36;

/** For `where(column, 'in', anyOf(values))`: any number of strings, bound as one value. */
export const anyOf = (values: readonly string[]): RawBuilder<string> =>
    sql`(select value from json_each(cast(${JSON.stringify(values)} as text)))`;
