import { UPLOADS_PATH } from '@gallery/api';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context, Feature } from '../platform/context';
import { leaveBodiesUnread } from '../platform/http/bodies';
import { sweepUploads } from './parts';

export function uploads(context: Context): Feature {
    async function handler(request: FastifyRequest, reply: FastifyReply): Promise<void> {
        const { answerTus } = await import('./tus');
        await answerTus(context, request, reply);
    }
    return {
        routes: (app) =>
            app.register(async (scope) => {
                leaveBodiesUnread(scope);
                scope.route({
                    method: ['POST', 'OPTIONS'],
                    url: UPLOADS_PATH,
                    schema: { summary: 'Begin a resumable upload (tus 1.0)' },
                    handler,
                });
                scope.route({
                    method: ['HEAD', 'PATCH', 'DELETE'],
                    url: `${UPLOADS_PATH}/:id`,
                    schema: { summary: 'Ask after, continue or drop a resumable upload (tus 1.0)' },
                    handler,
                });
            }),
        chores: [{ everyMs: 3_600_000, run: () => sweepUploads(context) }],
    };
}
