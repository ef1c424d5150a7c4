import { statfs } from 'node:fs/promises';
import { diskFull } from '../outage';

export async function diskSpace(
    folder: string
): Promise<{ freeBytes: number; totalBytes: number }> {
    const { bavail, blocks, bsize } = await statfs(folder);
    return { freeBytes: bavail * bsize, totalBytes: blocks * bsize };
}

/** Uploads stop short of a reserve, so that signing in and emptying the trash still work. */
export async function assertRoomFor(folder: string, bytes: number): Promise<void> {
    const { freeBytes, totalBytes } = await diskSpace(folder);
    const reserve = Math.min(1e9, Math.max(20e6, totalBytes * 0.05));
    // Some network file systems report no sizes at all.
    if (totalBytes > 0 && freeBytes - bytes < reserve) throw diskFull();
}
