import { stat } from 'node:fs/promises';
import { changeAssets } from '../assets/changes';
import type { Context } from '../platform/context';
import type { Transaction } from '../platform/database';
import type { JobKind } from '../platform/jobs/kind';
import { storageKey } from '../platform/storage';
import { currentRow } from './rows';
import { withScratchPath } from './scratch';
import { CONCURRENCY, toolsOf } from './tools';

/** A motion photo's video, as it was cut out of the photo. */
export const clipKey = (assetId: string): string => storageKey('playback', assetId, 'clip.mp4');

/** The copy that plays everywhere and holds no metadata. */
export const copyKey = (assetId: string): string => storageKey('playback', assetId, 'mp4');

/** A long film takes hours, so a hang shows only in that the copy stops growing. */
const STALL_MS = 300_000;
const LONGEST_COPY_MS = 7 * 24 * 3_600_000;

/** Makes and stores the copy of a stored video. In the background it takes only idle cores. */
export function storeCopy(
    context: Context,
    { id, sourceKey }: { id: string; sourceKey: string },
    { isInBackground, signal }: { isInBackground: boolean; signal?: AbortSignal }
): Promise<void> {
    const pool = toolsOf(context)[isInBackground ? 'transcoders' : 'decoders'];

    async function write(source: string, target: string): Promise<void> {
        const stalled = new AbortController();
        const watch = setInterval(async () => {
            const { mtimeMs = 0 } = (await stat(target).catch(() => undefined)) ?? {};
            if (Date.now() - mtimeMs > STALL_MS) stalled.abort(new Error('The encoder hung'));
        }, STALL_MS);
        const options = {
            timeoutMs: LONGEST_COPY_MS,
            signal: signal ? AbortSignal.any([signal, stalled.signal]) : stalled.signal,
        };
        await pool
            .run('playableCopy', { source, target, isInBackground }, options)
            .finally(() => clearInterval(watch));
    }

    return withScratchPath(context, async (target) => {
        await context.storage.withFile(sourceKey, (source) => write(source, target));
        await context.storage.putFile(copyKey(id), target);
    });
}

/** A Live Photo's still plays its companion's file. Both are purged together. */
export async function adoptCopy(tx: Transaction, id: string): Promise<void> {
    const { companionOf, playbackKey } = await currentRow(tx, id);
    await changeAssets(tx, companionOf ? [id, companionOf] : [id], { playbackKey: copyKey(id) });
    if (playbackKey !== clipKey(id)) return;
    await tx
        .insertInto('doomedFiles')
        .values({ key: playbackKey })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
}

export function playbackJob(context: Context): JobKind {
    return {
        name: 'playback',
        concurrency: CONCURRENCY.playback,
        // Queued by the thumbnail job, for the videos that need it.
        isForUpload: () => false,
        isMissing: (eb) => eb.lit(false),
        async run({ id, type, storageKey: original, playbackKey }, signal) {
            if (type === 'image' && playbackKey !== clipKey(id)) return undefined;
            const sourceKey = type === 'image' ? clipKey(id) : original;
            await storeCopy(context, { id, sourceKey }, { isInBackground: true, signal });
            return (tx) => adoptCopy(tx, id);
        },
    };
}
