import type { Tile } from '@gallery/api';
import { sql } from 'kysely';
import { isListedFor } from '../access';
import type { Queries } from '../platform/database';
import { prepared } from '../platform/database/prepared';
import { tileFields } from '../timeline/tiles';

export interface Candidate extends Tile {
    /** Null until this model has indexed the asset. */
    frames: Uint8Array | null;
}

export type ReadCandidates = (
    userId: string,
    ids: string[],
    model?: string
) => Promise<Candidate[]>;

/** Every ranked result is read through this, so the access rule has the last word. */
export function candidateReader(db: Queries): ReadCandidates {
    const read = prepared(db, ['userId', 'ids', 'model'], ({ userId, ids, model }) =>
        db
            .selectFrom('assets')
            .leftJoin('embeddings', (join) =>
                join
                    .onRef('embeddings.assetId', '=', 'assets.id')
                    .on('embeddings.model', '=', model)
            )
            .select(tileFields(userId))
            .select('embeddings.frames')
            .where(
                'assets.id',
                'in',
                sql<string>`(select value from json_each(cast(${ids} as text)))`
            )
            .where(isListedFor(userId))
    );
    return (userId, ids, model = '') => read({ userId, ids: JSON.stringify(ids), model });
}
