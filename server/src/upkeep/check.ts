import type { Context } from '../platform/context';
import { MARKER_KEY } from '../platform/storage/marker';
import { type Faulty, findFaults, lessPurged, type OnProgress, verify } from './originals';

/** Not yet assets: the parts of uploads that may still be resumed. */
const UPLOAD_PARTS = 'uploads/';

/** Hashes every original again. Strays are files that no asset names; nothing is changed. */
export async function checkLibrary(
    { db, storage }: Context,
    onProgress: OnProgress
): Promise<{ total: number; faulty: Faulty[]; strays: string[] }> {
    // Files first: a row is written after its file, so in this order a new upload is no stray.
    const strays = new Set<string>();
    for await (const key of storage.keys()) {
        if (key !== MARKER_KEY && !key.startsWith(UPLOAD_PARTS)) strays.add(key);
    }
    const found = await findFaults(db.read, onProgress, (original) => {
        const { storageKey, thumbKey, previewKey, playbackKey } = original;
        for (const key of [storageKey, thumbKey, previewKey, playbackKey]) strays.delete(key ?? '');
        return verify(storage, original);
    });
    for (const { key } of await db.read.selectFrom('doomedFiles').select('key').execute()) {
        strays.delete(key);
    }
    const { faulty } = await lessPurged(db.read, found.faulty);
    return { total: found.total, faulty, strays: [...strays] };
}
