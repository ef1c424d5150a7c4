import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import type { Storage } from '../server/src/platform/storage';

export async function storedKeys(storage: Storage): Promise<string[]> {
    const keys: string[] = [];
    for await (const key of storage.keys()) keys.push(key);
    return keys.sort();
}

/** Of the files that are being received or written just now. */
export const scratchSizes = ({ scratchDir }: { scratchDir: string }): number[] =>
    readdirSync(scratchDir)
        .filter((name) => /^[\w-]{36}$/.test(name))
        .flatMap((name) => statSync(join(scratchDir, name), { throwIfNoEntry: false })?.size ?? []);
