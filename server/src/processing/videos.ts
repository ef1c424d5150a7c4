import type { VideoFrame } from '../media/video/frames';
import type { Context } from '../platform/context';
import type { AssetRow } from '../platform/database/tables/assets';
import { madeKeys } from '../platform/storage';
import { removeIfPurged } from '../platform/storage/doomed';
import { adoptCopy, storeCopy } from './playback-job';
import { toolsOf } from './tools';

export type { VideoFrame };

const FRAME_SHORT_EDGE = 360;
const TIMEOUT_PER_FRAME_MS = 30_000;

/**
 * Upright JPEG frames of a stored video, each near its moment and with its real
 * time. A frame that cannot be read, or that would come twice, is left out.
 */
export async function framesOf(
    context: Context,
    video: Pick<AssetRow, 'storageKey'>,
    momentsSec: number[],
    signal?: AbortSignal
): Promise<VideoFrame[]> {
    const frames = await context.storage.withFile(video.storageKey, (path) =>
        toolsOf(context).decoders.run(
            'videoFrames',
            { path, momentsSec, shortEdge: FRAME_SHORT_EDGE },
            { timeoutMs: TIMEOUT_PER_FRAME_MS * (momentsSec.length + 1), signal }
        )
    );
    // A Buffer arrives from another process as a plain Uint8Array.
    return frames.map(({ atSec, jpeg }) => ({ atSec, jpeg: Buffer.from(jpeg) }));
}

/** Players ask for several ranges at once, and all of them wait for the one copy. */
const copying = new Map<string, Promise<void>>();

/**
 * The key of a video's copy that holds no metadata, for strangers. Where the original plays
 * everywhere, its streams are repacked at the first call. Null while the video waits to be encoded.
 */
export async function cleanPlaybackKey(context: Context, id: string): Promise<string | null> {
    const video = await context.db.read
        .selectFrom('assets')
        .leftJoin('jobs', (join) => join.onRef('assetId', '=', 'id').on('name', '=', 'playback'))
        .select(['playbackKey', 'state'])
        .where('id', '=', id)
        .where('type', '=', 'video')
        .executeTakeFirst();
    if (video?.playbackKey === madeKeys(id).copy) return madeKeys(id).copy;
    if (!video?.playbackKey || video.state) return null;

    const made =
        copying.get(id) ??
        storeCopy(context, { id, sourceKey: video.playbackKey }, { isInBackground: false })
            .then(() => context.db.write((tx) => adoptCopy(tx, id)))
            .finally(() => copying.delete(id))
            .finally(() => removeIfPurged(context, id));
    copying.set(id, made);
    await made;
    return madeKeys(id).copy;
}
