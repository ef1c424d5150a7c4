import { memorySql } from '../../testing/device-sql';

export async function openDatabaseAsync() {
    const sql = memorySql();
    return { getAllAsync: (statement, values) => sql(statement, ...values) };
}
