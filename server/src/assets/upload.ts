import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ApiError, errorBody, type UploadDetails, uploadDetails, uploaded } from '@gallery/api';
import type { Context } from '../platform/context';
import type { App } from '../platform/http/app';
import { leaveBodiesUnread } from '../platform/http/bodies';
import { assertRoomFor } from '../platform/storage/room';
import { type ReceivedFile, takeIn } from './intake';

export const MAX_FILE_BYTES = 100e9;

export function assertAllowedSize(byteSize: number): void {
    if (byteSize <= MAX_FILE_BYTES) return;
    throw new ApiError(400, 'too_large', `The file is larger than ${MAX_FILE_BYTES / 1e9} GB`);
}

/** How often a long upload looks at the free space, which other uploads are using too. */
const ROOM_CHECK_BYTES = 16 * 2 ** 20;

export async function receive(body: Readable, path: string): Promise<ReceivedFile> {
    let nextRoomCheck = ROOM_CHECK_BYTES;
    const hash = createHash('sha1');
    let byteSize = 0;
    async function* measured(): AsyncIterable<Buffer> {
        // The request must outlive a failed write, or the client would never hear why.
        for await (const chunk of body.iterator({ destroyOnReturn: false })) {
            byteSize += chunk.length;
            assertAllowedSize(byteSize);
            if (byteSize > nextRoomCheck) {
                nextRoomCheck += ROOM_CHECK_BYTES;
                await assertRoomFor(dirname(path), 0);
            }
            hash.update(chunk);
            yield chunk;
        }
    }
    await pipeline(measured, createWriteStream(path, { highWaterMark: 2 ** 20 }));
    return { path, checksum: hash.digest('hex'), byteSize };
}

export function uploadRoute(app: App, context: Context): void {
    app.register(async (scope) => {
        leaveBodiesUnread(scope);
        scope.post<{ Querystring: UploadDetails }>(
            '/api/assets',
            {
                schema: {
                    summary: 'Upload a photo or a video as the raw body. 200 if already held',
                    querystring: uploadDetails,
                    response: { 200: uploaded, 201: uploaded, '4xx': errorBody },
                },
            },
            async (request, reply) => {
                const byteSize = Number(request.headers['content-length'] ?? 0);
                assertAllowedSize(byteSize);
                await assertRoomFor(context.scratchDir, byteSize);
                const path = join(context.scratchDir, randomUUID());
                try {
                    const file = await receive(request.raw, path);
                    const { id, isNew } = await takeIn(
                        context,
                        request.user.id,
                        file,
                        request.query
                    );
                    reply.code(isNew ? 201 : 200);
                    return { id };
                } catch (error) {
                    request.raw.resume();
                    await rm(path, { force: true });
                    throw error;
                }
            }
        );
    });
}
