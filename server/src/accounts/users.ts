import { randomUUID } from 'node:crypto';
import { conflict, notFound, type User } from '@gallery/api';
import { hash, verify } from '@node-rs/argon2';
import type { Selectable } from 'kysely';
import { flag, type Queries, type Tables, type Transaction } from '../platform/database';

export type UserRow = Selectable<Tables['users']>;

/** Keyboards differ in how they compose an accented letter. */
export const hashPassword = (password: string): Promise<string> => hash(password.normalize());

export const isPassword = (passwordHash: string, password: string): Promise<boolean> =>
    verify(passwordHash, password.normalize());

export const toUser = ({ id, email, name, isAdmin, createdAt }: UserRow): User => ({
    id,
    email,
    name,
    isAdmin: isAdmin === 1,
    createdAt: new Date(createdAt).toISOString(),
});

export const getUser = (db: Queries, id: string): Promise<UserRow> =>
    db
        .selectFrom('users')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirstOrThrow(() => notFound('User'));

export async function hasUsers(db: Queries): Promise<boolean> {
    return (await db.selectFrom('users').select('id').limit(1).execute()).length > 0;
}

export async function insertUser(
    tx: Transaction,
    user: { email: string; name: string; passwordHash: string; isAdmin: boolean }
): Promise<UserRow> {
    const row = await tx
        .insertInto('users')
        .values({ ...user, id: randomUUID(), isAdmin: flag(user.isAdmin), createdAt: Date.now() })
        .onConflict((existing) => existing.doNothing())
        .returningAll()
        .executeTakeFirst();
    if (!row) throw conflict('A user with this e-mail address already exists');
    return row;
}

/** Whoever knew the old password is signed out, but for the session in `keepTokenHash`. */
export async function setPassword(
    tx: Transaction,
    userId: string,
    passwordHash: string,
    keepTokenHash = ''
): Promise<void> {
    await tx.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
    await tx
        .deleteFrom('sessions')
        .where('userId', '=', userId)
        .where('tokenHash', '!=', keepTokenHash)
        .execute();
}
