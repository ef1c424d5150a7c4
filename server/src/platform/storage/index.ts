import { join } from 'node:path';
import type { Config } from '../config';
import { openDiskStorage } from './disk';
import type { Storage } from './storage';

export * from './storage';

export function openStorage(config: Config, scratchDir: string): Promise<Storage> {
    return openDiskStorage(join(config.dataDir, 'media'), scratchDir);
}
