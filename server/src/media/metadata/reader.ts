import type { ExifTool } from 'exiftool-vendored';
import { type Facts, factsOf, type Tags, WANTED_TAGS } from './facts';

export interface MetadataReader {
    facts(path: string): Promise<Facts>;
    close(): Promise<void>;
}

/** Reads files with ExifTool, whose processes start when needed and leave when idle. */
export function createMetadataReader({
    size,
    idleMs,
}: {
    size: number;
    idleMs: number;
}): MetadataReader {
    let starting: Promise<ExifTool> | undefined;

    async function read(path: string, readArgs: string[]): Promise<Tags> {
        starting ??= import('exiftool-vendored').then(
            ({ ExifTool }) =>
                new ExifTool({
                    maxProcs: size,
                    maxIdleMsPerProcess: idleMs,
                    maxTasksPerProcess: 5000,
                    useMWG: false,
                    taskRetries: 0,
                })
        );
        return { ...(await (await starting).readRaw(path, { readArgs, useMWG: false })) };
    }

    return {
        facts: async (path) =>
            factsOf(
                await read(path, ['-G', '-n', '-fast', ...WANTED_TAGS.map((tag) => `-${tag}`)])
            ),
        close: async () => (await starting)?.end(),
    };
}
