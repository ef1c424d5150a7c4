import {
    dayTextToNumber,
    type Located,
    latitudeToY,
    longitudeToX,
    type MapFilter,
} from '@gallery/api';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { isInOwnLibrary, ownedBy } from '../access';
import type { Database } from '../platform/database';
import { libraryVersionOf } from '../timeline/queries';

const KEPT_MS = 10 * 60_000;

interface Position extends Located {
    day: number;
    isFavorite: number;
}

interface Positions {
    version: number;
    byId: Map<string, Position>;
}

type Fields = [string, number, number, number, number, number];

/** As one string, since making an object of each row would cost more than the query. */
async function addPositions(
    db: Database,
    ownerId: string,
    byId: Positions['byId'],
    after?: number
) {
    const toArray = db.engine === 'sqlite' ? sql`json_array` : sql`json_build_array`;
    const fields = sql`${toArray}(id, latitude, longitude, "takenAt", day, "isFavorite")`;
    const { list } = await db.scan
        .selectFrom('assets')
        .select(sql<string | null>`string_agg(cast(${fields} as text), ',')`.as('list'))
        .where(isInOwnLibrary(ownerId))
        .where('latitude', 'is not', null)
        .where('longitude', 'is not', null)
        .$if(after !== undefined, (query) => query.where('version', '>', after as number))
        .executeTakeFirstOrThrow();
    const rows: Fields[] = JSON.parse(`[${list ?? ''}]`);
    for (const [id, latitude, longitude, takenAt, day, isFavorite] of rows) {
        const [x, y] = [longitudeToX(longitude), latitudeToY(latitude)];
        byId.set(id, { id, latitude, longitude, x, y, takenAt, day, isFavorite });
    }
}

async function catchUp(db: Database, ownerId: string, known?: Positions): Promise<Positions> {
    const version = await libraryVersionOf(db.read, ownerId);
    if (known?.version === version) return known;
    const byId = known?.byId ?? new Map<string, Position>();
    if (known) {
        const changed = await db.scan
            .selectFrom('assets')
            .select('id')
            .where(ownedBy(ownerId))
            .where('version', '>', known.version)
            .unionAll(
                db.scan
                    .selectFrom('purgedAssets')
                    .select('id')
                    .where('ownerId', '=', ownerId)
                    .where('version', '>', known.version)
            )
            .execute();
        for (const { id } of changed) byId.delete(id);
    }
    await addPositions(db, ownerId, byId, known?.version);
    return { version, byId };
}

/**
 * Gives an owner's located assets. They stay in memory while the map is in use, and follow the
 * library's changes, since reading them all for each viewport would take ten times as long.
 */
export function followPositions(db: Database) {
    const byOwner = new LRUCache<string, Promise<Positions>>({ ttl: KEPT_MS, ttlAutopurge: true });
    return async (ownerId: string, { onlyFavorites, from, to }: MapFilter): Promise<Located[]> => {
        // Calls take turns, and one that failed leaves the next to start afresh.
        const earlier = Promise.resolve(byOwner.get(ownerId)).catch(() => undefined);
        const current = earlier.then((known) => catchUp(db, ownerId, known));
        byOwner.set(ownerId, current);
        const first = dayTextToNumber(from ?? '0000-01-01');
        const last = dayTextToNumber(to ?? '9999-12-31');
        return [...(await current).byId.values()].filter(
            ({ day, isFavorite }) => day >= first && day <= last && (isFavorite || !onlyFavorites)
        );
    };
}
