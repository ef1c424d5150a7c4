import { z } from 'zod';
import { newPassword, newUser, user } from '../accounts/endpoints';
import { endpoint } from '../endpoint';
import { conflict } from '../errors';
import { id } from '../fields';

const queueName = z.string().max(50);

const queue = z.object({
    name: queueName,
    queued: z.int(),
    active: z.int(),
    done: z.int(),
    failed: z.int(),
    /** False when the queue's model is switched off. */
    isOn: z.boolean(),
    notice: z.string().nullable(),
});
export type Queue = z.infer<typeof queue>;

const quotaBytes = z.int().min(0).nullable();

const managedUser = user.extend({ usedBytes: z.number(), quotaBytes });
export type ManagedUser = z.infer<typeof managedUser>;

export const lastAdminRefusal = (): Error => conflict('The last admin cannot be deleted');

export const adminEndpoints = {
    users: endpoint('GET /api/admin/users', {
        summary: "List the users with their usage, and the disk's free space (null on S3)",
        caller: 'admin',
        output: z.object({ users: z.array(managedUser), freeBytes: z.number().nullable() }),
    }),
    createUser: endpoint('POST /api/admin/users', {
        summary: 'Create a user',
        caller: 'admin',
        status: 201,
        input: newUser.extend({ isAdmin: z.boolean().default(false) }),
        output: z.object({ id }),
    }),
    editUser: endpoint('PATCH /api/admin/users/:id', {
        summary: "Reset a user's password, which signs them out, or set their quota",
        caller: 'admin',
        input: z.object({
            id,
            password: newPassword.optional(),
            quotaBytes: quotaBytes.optional(),
        }),
    }),
    deleteUser: endpoint('DELETE /api/admin/users/:id', {
        summary: 'Delete a user and all their photos, for good',
        caller: 'admin',
        input: z.object({ id }),
    }),
    jobs: endpoint('GET /api/admin/jobs', {
        summary: 'Count the jobs of each queue',
        caller: 'admin',
        output: z.object({ queues: z.array(queue) }),
    }),
    failures: endpoint('GET /api/admin/jobs/failures', {
        summary: 'Give the commonest reasons for which jobs failed',
        caller: 'admin',
        output: z.object({
            failures: z.array(z.object({ name: queueName, reason: z.string(), count: z.int() })),
        }),
    }),
    runJobs: endpoint('POST /api/admin/jobs/:name', {
        summary: 'Queue a job for the assets that lack its result, or for all',
        caller: 'admin',
        input: z.object({ name: queueName, which: z.enum(['missing', 'all']) }),
    }),
};
