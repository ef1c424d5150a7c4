import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ApiError, errorBody, type UploadDetails, uploadDetails, uploaded } from '@gallery/api';
import type { Context } from '../platform/context';
import type { App } from '../platform/http/app';
import { type ReceivedFile, takeIn } from './intake';

export const MAX_FILE_BYTES = 100e9;

export function assertAllowedSize(byteSize: number): void {
    if (byteSize <= MAX_FILE_BYTES) return;
    throw new ApiError(400, 'too_large', `The file is larger than ${MAX_FILE_BYTES / 1e9} GB`);
}

async function receive(body: Readable, path: string): Promise<ReceivedFile> {
    const hash = createHash('sha1');
    let byteSize = 0;
    async function* measured(): AsyncIterable<Buffer> {
        // The request must outlive a failed write, or the client would never hear why.
        for await (const chunk of body.iterator({ destroyOnReturn: false })) {
            byteSize += chunk.length;
            assertAllowedSize(byteSize);
            hash.update(chunk);
            yield chunk;
        }
    }
    await pipeline(measured, createWriteStream(path, { highWaterMark: 2 ** 20 }));
    return { path, checksum: hash.digest('hex'), byteSize };
}

export function uploadRoute(app: App, context: Context): void {
    app.register(async (scope) => {
        // The body is the file, whatever type the client calls it.
        scope.removeAllContentTypeParsers();
        scope.addContentTypeParser('*', (_request, _body, done) => done(null));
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
                assertAllowedSize(Number(request.headers['content-length'] ?? 0));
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
