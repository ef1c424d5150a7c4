import { z } from 'zod';
import { newUser } from '../accounts/endpoints';
import { endpoint } from '../endpoint';
import { id } from '../fields';

const queue = z.object({
    name: z.string(),
    queued: z.int(),
    active: z.int(),
    done: z.int(),
    failed: z.int(),
    /** False when the queue's model is switched off. */
    isOn: z.boolean(),
    notice: z.string().nullable(),
});
export type Queue = z.infer<typeof queue>;

export const adminEndpoints = {
    createUser: endpoint('POST /api/admin/users', {
        summary: 'Create a user',
        caller: 'admin',
        status: 201,
        input: newUser,
        output: z.object({ id }),
    }),
    jobs: endpoint('GET /api/admin/jobs', {
        summary: 'Count the jobs of each queue',
        caller: 'admin',
        output: z.object({ queues: z.array(queue) }),
    }),
};
