import type { Migration } from './migration';
import { statementTrigger } from './trigger';

/*
 * PostgreSQL slows with each update of one row in a transaction, so totals that were kept for each
 * asset made a large change quadratic. Here they are kept once a statement, from its changed rows.
 */

const LISTED = `status = 'ready' and "deletedAt" is null`;

const signed = (rows: string, sign: 1 | -1): string =>
    `select ${sign} as sign, * from ${rows} where ${LISTED}`;

const tallyAssets = (rows: string): string => `
    insert into "dayCounts" select * from (
        select "ownerId", day, sum(sign) as total,
            sum(case when type = 'video' then sign else 0 end) as videos,
            sum(sign * "isFavorite") as favorites, sum(sign * "isScreenshot") as screenshots
        from (${rows}) as signed group by 1, 2) as sums
    where (total, videos, favorites, screenshots) <> (0, 0, 0, 0)
    on conflict ("ownerId", day) do update set
        total = "dayCounts".total + excluded.total,
        videos = "dayCounts".videos + excluded.videos,
        favorites = "dayCounts".favorites + excluded.favorites,
        screenshots = "dayCounts".screenshots + excluded.screenshots;
    insert into "placeCounts"
    select "ownerId", coalesce(country, ''), coalesce(region, ''), coalesce(city, ''), sum(sign)
    from (${rows}) as signed where coalesce(city, country) is not null
    group by 1, 2, 3, 4 having sum(sign) <> 0
    on conflict ("ownerId", country, region, city)
    do update set total = "placeCounts".total + excluded.total;`;

/** The `columns` of the rows as they were or are, where the statement has changed any of them. */
const differing = (columns: string, row: 'old' | 'new'): string =>
    `(select ${columns} from ${row}_rows
        except select ${columns} from ${row === 'old' ? 'new' : 'old'}_rows)`;

const DATED = `id, "ownerId", day, "takenAt", (${LISTED}) as listed`;

/** Each by its whole key. In a join, the planner would go through all photos of each person. */
const leave = (keys: string): string => `delete from "personAssets" where ctid = any(array(
    select (select ctid from "personAssets" where ("personId", "ownerId", day, "takenAt", "assetId")
        = (gone."personId", gone."ownerId", gone.day, gone."takenAt", gone.id))
    from (${keys}) as gone));`;

const followDates = `
    if not exists ${differing(DATED, 'new')} then return null; end if;
    update "collectionAssets" set day = moved.day, "takenAt" = moved."takenAt",
        "isListed" = cast(listed as integer)
    from ${differing(DATED, 'new')} as moved where "assetId" = moved.id;
    ${leave(`select "personId", moved."ownerId", day, "takenAt", moved.id
        from ${differing(DATED, 'old')} as moved join faces on "assetId" = moved.id`)}
    insert into "personAssets" select "personId", moved."ownerId", day, "takenAt", moved.id
    from ${differing(DATED, 'new')} as moved join faces on "assetId" = moved.id
    where listed and "personId" is not null on conflict do nothing;`;

const photosOf = (row: 'old' | 'new'): string =>
    `select "personId", "ownerId", day, "takenAt", id
    from ${differing('"personId", "assetId"', row)} as moved join assets on id = "assetId"
    where "personId" is not null and ${LISTED}`;

const followFaces = `
    ${leave(`${photosOf('old')} and not exists (select 1 from faces
        where "assetId" = assets.id and "personId" = moved."personId")`)}
    insert into "personAssets" ${photosOf('new')} on conflict do nothing;`;

/** A person has as many photos as rows in `personAssets`. */
const tallyPeople = (row: 'old' | 'new'): string => `
    update people set "photoCount" = "photoCount" ${row === 'old' ? '-' : '+'} photos
    from (select "personId", count(*) as photos from ${row}_rows group by 1) as sums
    where id = "personId";`;

const refund = `update users set "usedBytes" = "usedBytes" - bytes
    from (select "ownerId", sum("byteSize") as bytes from old_rows group by 1) as sums
    where id = "ownerId";`;

const REPLACED = [
    ...['asset_changed', 'asset_removed', 'place_changed', 'place_removed'],
    ...['collected_asset_changed', 'person_asset_changed', 'person_changed'],
    ...['face_added', 'face_removed', 'face_moved', 'faces_listed'],
];

const bothWays = `${signed('new_rows', 1)} union all ${signed('old_rows', -1)}`;

export const bulkChanges: Migration = (_, engine) =>
    engine === 'sqlite'
        ? []
        : [
              `drop function ${REPLACED.join(', ')} cascade`,
              ...statementTrigger(
                  'assets_changed',
                  'update on assets',
                  ['old', 'new'],
                  tallyAssets(bothWays) + followDates
              ),
              ...statementTrigger(
                  'assets_removed',
                  'delete on assets',
                  ['old'],
                  tallyAssets(signed('old_rows', -1)) + refund
              ),
              ...statementTrigger('faces_changed', 'update on faces', ['old', 'new'], followFaces),
              ...statementTrigger(
                  'people_seen',
                  'insert on "personAssets"',
                  ['new'],
                  tallyPeople('new')
              ),
              ...statementTrigger(
                  'people_unseen',
                  'delete on "personAssets"',
                  ['old'],
                  tallyPeople('old')
              ),
          ];
