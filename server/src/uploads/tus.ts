import { ApiError, ASSET_ID_HEADER, UPLOADS_PATH } from '@gallery/api';
import { type Locker, Server } from '@tus/server';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../platform/context';
import { storeOf } from './store';

/** The store compares and sets each offset in the database, which holds across processes. */
const noLocks: Locker = { newLock: () => ({ lock: async () => {}, unlock: async () => {} }) };

/** A phone that leaves Wi-Fi never closes its connection. */
const SILENCE_MS = 600_000;

export async function answerTus(
    context: Context,
    request: FastifyRequest,
    reply: FastifyReply
): Promise<void> {
    request.raw.setTimeout(SILENCE_MS, () => request.raw.destroy());
    reply.raw.setHeader('tus-resumable', '1.0.0');
    // A server is a few small objects. One for each request ties every store call to its user.
    const server = new Server({
        path: UPLOADS_PATH,
        relativeLocation: true,
        allowedOrigins: () => false,
        locker: noLocks,
        datastore: storeOf(context, request.user.id, (assetId) =>
            reply.raw.setHeader(ASSET_ID_HEADER, assetId)
        ),
        // Thrown on, so that refusals are worded and logged like those of any other route.
        onResponseError(_request, error) {
            if (!('status_code' in error)) throw error;
            throw new ApiError(error.status_code, 'upload_refused', error.body.trim());
        },
    });
    try {
        await server.handle(request.raw, reply.raw);
        reply.hijack();
    } finally {
        // A client that is still sending would never read the answer.
        request.raw.removeAllListeners('data').resume();
    }
}
