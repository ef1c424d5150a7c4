import type { Migration } from './migration';

/** Holds all of a tile, as `assets_by_date` does, for a view that may be a tiny part of the library. */
const tilesOf = (name: string, condition: string): string =>
    `create index ${name} on assets ("ownerId", day, "takenAt", id, type, "isFavorite",
        "isScreenshot", "isLive", color, width, height, "durationSec", city, status, "deletedAt")
        where ${condition} and status = 'ready' and "deletedAt" is null`;

export const lists: Migration = () => [
    tilesOf('favorites_by_date', '"isFavorite" = 1'),
    tilesOf('videos_by_date', `type = 'video'`),
    'drop index assets_trashed',
    `create index trash_by_date on assets ("ownerId", day, "takenAt", id, status, "deletedAt")
        where "deletedAt" is not null`,
    `create index trash_by_age on assets ("deletedAt", id) where "deletedAt" is not null`,
];
