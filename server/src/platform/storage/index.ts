import { access, constants, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Config } from '../config';
import { Problem, reasonOf } from '../problem';
import { openDiskStorage, SCRATCH_FOLDER } from './disk';
import type { Storage } from './storage';

export * from './storage';

const mediaDir = (config: Config): string => join(config.dataDir, 'media');

/** Makes the data folder, open to its owner alone, and gives the scratch folder inside it. */
export async function prepareFolders(config: Config): Promise<string> {
    const scratchDir = join(mediaDir(config), SCRATCH_FOLDER);
    try {
        await mkdir(scratchDir, { recursive: true, mode: 0o700 });
        await access(config.dataDir, constants.W_OK);
        await access(scratchDir, constants.W_OK);
    } catch (error) {
        throw new Problem(`Cannot write to the data folder ${config.dataDir}: ${reasonOf(error)}`);
    }
    return scratchDir;
}

export async function openStorage(config: Config, scratchDir: string): Promise<Storage> {
    if (!config.s3) return openDiskStorage(mediaDir(config));
    const [{ openS3Storage }, { cacheThumbnails }] = await Promise.all([
        import('./s3'),
        import('./thumbnail-cache'),
    ]);
    return cacheThumbnails(openS3Storage(config.s3, scratchDir), scratchDir);
}
