import { randomUUID } from 'node:crypto';
import type { Migration } from './migration';

/** Gives PostgreSQL the form of SQLite's `json_each` that `anyOf` uses. */
const jsonEach = `create function json_each(list text) returns table (value text)
    language sql immutable as 'select json_array_elements_text(list::json)'`;

export const accounts: Migration = ({ id, keyed }, engine) => [
    ...(engine === 'postgres' ? [jsonEach] : []),
    `create table library (
        "serverId" ${id} primary key,
        version bigint not null,
        "hasStorage" integer not null
    )`,
    `insert into library values ('${randomUUID()}', 0, 0)`,
    `create table users (
        id ${id} primary key,
        email text not null unique,
        name text not null,
        "isAdmin" integer not null,
        "passwordHash" text not null,
        "quotaBytes" bigint,
        "usedBytes" bigint not null default 0,
        "createdAt" bigint not null
    )`,
    `create table sessions (
        "tokenHash" ${id} primary key,
        "userId" ${id} not null references users on delete cascade,
        "expiresAt" bigint not null
    ) ${keyed}`,
    `create table tries (
        subject ${id} primary key,
        count integer not null,
        "resetsAt" bigint not null
    ) ${keyed}`,
];
