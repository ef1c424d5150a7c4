import { randomBytes } from 'node:crypto';
import { newUser } from '@gallery/api';
import type { z } from 'zod';
import type { Context } from '../platform/context';
import type { Database } from '../platform/database';
import { Problem } from '../platform/problem';
import { hashPassword, hasUsers, insertUser, type UserRow } from './users';

/** Makes nobody when the server already has a user. */
export async function createFirstAdmin(
    db: Database,
    { email, name, password }: z.output<typeof newUser>
): Promise<UserRow | undefined> {
    const passwordHash = await hashPassword(password);
    return db.write(async (tx) =>
        (await hasUsers(tx))
            ? undefined
            : insertUser(tx, { email, name, passwordHash, isAdmin: true })
    );
}

/** Makes the admin that the settings name. Without one, gives the key for the set-up link. */
export async function prepareFirstAdmin({ db, config }: Context): Promise<string | undefined> {
    if (await hasUsers(db.read)) return undefined;
    if (!config.firstAdmin) return randomBytes(18).toString('base64url');
    const admin = newUser.safeParse({ ...config.firstAdmin, name: 'Admin' });
    if (!admin.success) {
        const [issue] = admin.error.issues;
        const setting = `GALLERY_ADMIN_${String(issue?.path[0]).toUpperCase()}`;
        throw new Problem(`${setting}: ${issue?.message}`);
    }
    await createFirstAdmin(db, admin.data);
    return undefined;
}
