import type { Migration } from './migration';

export const jobs: Migration = ({ id, keyed }) => [
    `create table jobs (
        "assetId" ${id} not null references assets on delete cascade,
        name ${id} not null,
        state text not null,
        priority bigint not null,
        attempts integer not null default 0,
        "notBefore" bigint not null default 0,
        lease text,
        error text,
        primary key ("assetId", name)
    ) ${keyed}`,
    `create index jobs_by_priority on jobs (name, state, priority, "notBefore")`,
    `create table "jobTotals" (name ${id} primary key, done bigint not null) ${keyed}`,
];
