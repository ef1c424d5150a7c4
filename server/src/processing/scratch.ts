import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from '../platform/context';

/** Lends a path in the scratch folder, and removes whatever is left there. */
export async function withScratchPath<Result>(
    { scratchDir }: Context,
    use: (path: string) => Promise<Result>
): Promise<Result> {
    const path = join(scratchDir, randomUUID());
    try {
        return await use(path);
    } finally {
        await rm(path, { force: true });
    }
}
