import type { Migration } from './migration';
import { trigger } from './trigger';

const tally = (row: 'old' | 'new', sign: 1 | -1): string => `
    insert into "placeCounts"
    select ${row}."ownerId", coalesce(${row}.country, ''), coalesce(${row}.region, ''),
        coalesce(${row}.city, ''), ${sign}
    where ${row}.status = 'ready' and ${row}."deletedAt" is null
        and coalesce(${row}.city, ${row}.country) is not null
    on conflict ("ownerId", country, region, city)
    do update set total = "placeCounts".total + excluded.total;`;

export const sentences: Migration = ({ id, keyed }, engine) => [
    `create table "placeCounts" (
        "ownerId" ${id} not null references users on delete cascade,
        country text not null,
        region text not null,
        city text not null,
        total integer not null,
        primary key ("ownerId", country, region, city)
    ) ${keyed}`,
    ...trigger(engine, 'place_added', 'after insert on assets', tally('new', 1)),
    ...trigger(engine, 'place_removed', 'after delete on assets', tally('old', -1)),
    ...trigger(
        engine,
        'place_changed',
        'after update of status, "deletedAt", city, region, country on assets',
        tally('old', -1) + tally('new', 1)
    ),
];
