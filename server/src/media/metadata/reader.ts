import type { ExifTool } from 'exiftool-vendored';
import { packagePath } from '../../platform/package';
import { type Facts, factArgs, factsOf, type Tags } from './facts';
import { RAW_PREVIEW_ARGS, type RawPreviews, rawPreviewsOf } from './raw-previews';

export interface MetadataReader {
    facts(path: string, mimeType: string): Promise<Facts>;
    rawPreviews(path: string): Promise<RawPreviews>;
    close(): Promise<void>;
}

/** It also keeps ExifTool from reading the settings of whoever runs the server. */
const CONFIG = packagePath('server', 'data', 'exiftool.config');

/** Reads files with ExifTool, whose processes start when needed and leave when idle. */
export function createMetadataReader({
    size,
    idleMs,
}: {
    size: number;
    idleMs: number;
}): MetadataReader {
    let starting: Promise<ExifTool> | undefined;

    async function start(): Promise<ExifTool> {
        const { ExifTool, DefaultExiftoolArgs } = await import('exiftool-vendored');
        return new ExifTool({
            exiftoolArgs: ['-config', CONFIG, ...DefaultExiftoolArgs],
            maxProcs: size,
            maxIdleMsPerProcess: idleMs,
            maxTasksPerProcess: 5000,
            // The job is retried as a whole.
            taskRetries: 0,
        });
    }

    async function read(path: string, readArgs: string[]): Promise<Tags> {
        starting ??= start();
        return { ...(await (await starting).readRaw(path, { readArgs, useMWG: false })) };
    }

    return {
        facts: async (path, mimeType) => factsOf(await read(path, factArgs(mimeType))),
        rawPreviews: async (path) => rawPreviewsOf(await read(path, RAW_PREVIEW_ARGS)),
        close: async () => (await starting)?.end(),
    };
}
