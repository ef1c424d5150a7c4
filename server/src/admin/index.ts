import { endpoints } from '@gallery/api';
import { hashPassword, insertUser } from '../accounts/users';
import type { Context, Feature } from '../platform/context';
import { implement } from '../platform/http/implement';

export function admin({ db, jobs }: Context): Feature {
    return {
        routes: (app) =>
            implement(app, endpoints.admin, {
                async createUser({ email, name, password }) {
                    const passwordHash = await hashPassword(password);
                    const user = { email, name, passwordHash, isAdmin: false };
                    return { id: (await db.write((tx) => insertUser(tx, user))).id };
                },
                jobs: async () => ({ queues: await jobs.counts() }),
            }),
    };
}
