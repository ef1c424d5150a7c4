import type { Storage } from '../server/src/platform/storage';

export async function storedKeys(storage: Storage): Promise<string[]> {
    const keys: string[] = [];
    for await (const key of storage.keys()) keys.push(key);
    return keys.sort();
}
