import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { getSystemErrorMap } from 'node:util';
import { crc32 } from 'node:zlib';
import type { ImportFile } from '@gallery/api/importing';
import { checksumOf } from '../../platform/checksum';
import { reasonOf } from '../../platform/problem';

/** "It cannot be read: permission denied", without the code and the path that Node adds. */
export function unreadable(error: unknown): string {
    const described = getSystemErrorMap().get((error as NodeJS.ErrnoException).errno ?? 0);
    return `It cannot be read: ${described?.[1] ?? reasonOf(error)}`;
}

function rethrow(error: unknown): never {
    throw new Error(unreadable(error));
}

/** `expectedCrc` is a zip's record of the content, which its reader does not check. */
export function streamedFile(
    details: Pick<ImportFile, 'folder' | 'name' | 'byteSize' | 'createdAt'>,
    open: () => Promise<Readable>,
    expectedCrc?: number
): ImportFile {
    async function* checked(signal?: AbortSignal): AsyncIterable<Buffer> {
        let crc = 0;
        for await (const chunk of await open()) {
            signal?.throwIfAborted();
            if (expectedCrc !== undefined) crc = crc32(chunk, crc);
            yield chunk;
        }
        if (crc !== (expectedCrc ?? 0)) throw new Error('the zip is damaged here');
    }
    return {
        ...details,
        bytes: () => open().then(buffer).catch(rethrow),
        checksum: (signal) => checksumOf(checked(signal)).catch(rethrow),
        body: open,
    };
}
