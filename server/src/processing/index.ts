import { availableParallelism } from 'node:os';
import { changeAssets } from '../assets/changes';
import type * as Decoder from '../media/decoder.worker';
import { createMetadataReader } from '../media/metadata/reader';
import { createChildPool } from '../platform/child-pool';
import type { Context, Feature } from '../platform/context';
import type { JobKind } from '../platform/jobs/kind';
import { storageKey } from '../platform/storage';
import { metadataJob } from './metadata-job';

export function processing(context: Context): Feature {
    const { storage } = context;
    const size = availableParallelism();
    const reader = createMetadataReader({ size: 2, idleMs: 5000 });
    const pool = createChildPool<typeof Decoder>('decoder', { size, idleMs: 5000 });
    const thumbnail: JobKind = {
        name: 'thumbnail',
        after: 'metadata',
        concurrency: size,
        isForUpload: () => true,
        isMissing: (eb) => eb('assets.thumbKey', 'is', null),
        async run({ id, storageKey: original }, signal) {
            const { preview, thumbnail, ...drawn } = await storage.withFile(original, (path) =>
                pool.run('drawStill', path, { timeoutMs: 60_000, signal })
            );
            const thumbKey = storageKey('thumbnails', id, 'webp');
            const previewKey = storageKey('previews', id, 'jpg');
            await Promise.all([storage.put(thumbKey, thumbnail), storage.put(previewKey, preview)]);
            return (tx) =>
                changeAssets(tx, [id], { ...drawn, thumbKey, previewKey, status: 'ready' });
        },
        onFailed: (tx, id, problem) => changeAssets(tx, [id], { status: 'ready', problem }),
    };
    return {
        jobs: [metadataJob(context, reader, 2), thumbnail],
        async stop() {
            await Promise.all([reader.close(), pool.close()]);
        },
    };
}
