import { createHash, randomUUID } from 'node:crypto';
import { constants, createReadStream, existsSync, statSync } from 'node:fs';
import { copyFile, type FileHandle, mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { packagePath } from '../platform/package';
import type { HubFile, Model } from './catalogue';

/** The hub will not give this model, however often it is asked. */
export class Refusal extends Error {}

export interface DownloadOptions {
    signal?: AbortSignal;
    /** From 0 to 1, over all the files that were missing. */
    onProgress?(share: number): void;
}

const STALL_MS = 60_000;

export function hubUrl({ repository, revision, hubPath, path }: HubFile): string {
    const hub = (process.env.HF_ENDPOINT || 'https://huggingface.co').replace(/\/+$/, '');
    return `${hub}/${repository}/resolve/${revision}/${hubPath ?? path}`;
}

export const missingFiles = (model: Model, folder: string): HubFile[] =>
    model.files.filter(({ path }) => !existsSync(join(folder, path)));

/** Writes by position, so that two servers that share the folder write the same bytes. */
async function fetchRest(
    file: HubFile,
    partPath: string,
    signal: AbortSignal | undefined,
    onBytes: (held: number) => void
): Promise<void> {
    const { EnvHttpProxyAgent, fetch } = await import('undici');
    let held = statSync(partPath, { throwIfNoEntry: false })?.size ?? 0;
    if (held >= file.bytes) return;
    const dispatcher = new EnvHttpProxyAgent({ headersTimeout: STALL_MS, bodyTimeout: STALL_MS });
    let part: FileHandle | undefined;
    try {
        const headers = held > 0 ? { range: `bytes=${held}-` } : undefined;
        const { ok, status, body } = await fetch(hubUrl(file), { dispatcher, signal, headers });
        if (!ok || !body) {
            const Failure = [401, 403, 404].includes(status) ? Refusal : Error;
            throw new Failure(`${new URL(hubUrl(file)).host} answered ${status}`);
        }
        if (status !== 206) held = 0;
        await mkdir(dirname(partPath), { recursive: true });
        part = await open(partPath, constants.O_WRONLY | constants.O_CREAT);
        for await (const chunk of body) {
            held += (await part.write(chunk, 0, chunk.length, held)).bytesWritten;
            if (held > file.bytes) break;
            onBytes(held);
        }
        await part.sync();
    } finally {
        await Promise.all([part?.close(), dispatcher.destroy()]);
    }
}

async function accept(file: HubFile, partPath: string, target: string): Promise<void> {
    const digest = createHash('sha256');
    await pipeline(createReadStream(partPath), digest);
    if (digest.digest('hex') === file.sha256) return rename(partPath, target);
    await rm(partPath, { force: true });
    throw new Error(`${file.path} arrived with the wrong checksum`);
}

async function unpack(model: Model, path: string, target: string): Promise<void> {
    const partPath = `${target}.${randomUUID()}.part`;
    await mkdir(dirname(target), { recursive: true });
    await copyFile(packagePath('server', 'data', 'models', model.name, path), partPath);
    await rename(partPath, target);
}

/** Makes one attempt to complete the model's folder. A file that is there is used as it is. */
export async function downloadModel(
    model: Model,
    folder: string,
    { signal, onProgress }: DownloadOptions = {}
): Promise<void> {
    const missing = missingFiles(model, folder);
    const total = missing.reduce((sum, file) => sum + file.bytes, 0);
    let done = 0;
    for (const file of missing) {
        const target = join(folder, file.path);
        const partPath = `${target}.part`;
        await fetchRest(file, partPath, signal, (held) => onProgress?.((done + held) / total));
        await accept(file, partPath, target).catch((error) => {
            // Another server may have finished the same file first.
            if (!existsSync(target)) throw error;
        });
        done += file.bytes;
    }
    for (const path of model.bundled ?? []) {
        if (!existsSync(join(folder, path))) await unpack(model, path, join(folder, path));
    }
}
