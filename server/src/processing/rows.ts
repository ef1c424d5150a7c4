import type { Queries } from '../platform/database';
import type { AssetRow } from '../platform/database/tables/assets';

/** A job saves against the row as it is now: it may have been edited or paired meanwhile. */
export const currentRow = (db: Queries, id: string): Promise<AssetRow> =>
    db.selectFrom('assets').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
