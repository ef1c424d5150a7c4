import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { BegunUploads } from '@gallery/api/importing';
import { userFolders } from '../../platform/config';

/** A cache that cannot be used, as in a read-only home, costs only the head start. */
const ignore = (): undefined => undefined;

/** A small file for each, so that they outlast the command and two commands can run at once. */
export async function begunUploadsOnDisk(): Promise<BegunUploads> {
    const folder = join(userFolders.cache, 'uploads');
    const paths = new Map<string, string | undefined>();
    for (const checksum of (await readdir(folder).catch(ignore)) ?? []) {
        paths.set(checksum, await readFile(join(folder, checksum), 'utf8').catch(ignore));
    }
    return {
        get: (checksum) => paths.get(checksum),
        async set(checksum, path) {
            paths.set(checksum, path);
            await mkdir(folder, { recursive: true }).catch(ignore);
            await writeFile(join(folder, checksum), path).catch(ignore);
        },
        async delete(checksum) {
            paths.delete(checksum);
            await rm(join(folder, checksum)).catch(ignore);
        },
    };
}
