import { isUtf8 } from 'node:buffer';
import { type ImportFile, isLitter } from '@gallery/api/importing';
import yauzl from 'yauzl';
import { streamedFile } from './streamed-file';

const UTF8_FLAG = 0x800;

/** The files inside a zip, each read in place when it is needed. The zip stays open for that. */
export async function filesInZip(path: string): Promise<ImportFile[]> {
    // Names are decoded here because macOS writes UTF-8 without saying so. None is ever a path on disk.
    const zip = await yauzl.openPromise(path, { autoClose: false, decodeStrings: false });
    const files: ImportFile[] = [];
    for await (const entry of zip.eachEntry()) {
        const flags = isUtf8(entry.fileNameRaw) ? UTF8_FLAG : 0;
        const parts = yauzl
            .getFileNameLowLevel(flags, entry.fileNameRaw, entry.extraFields, false)
            .split('/');
        if (parts.some((part, at) => isLitter(part, parts[at - 1]))) continue;
        const name = parts.pop();
        if (!name) continue;
        const details = {
            folder: [path, ...parts].join('/'),
            name,
            byteSize: entry.uncompressedSize,
            createdAt: entry.getLastModDate(),
        };
        files.push(streamedFile(details, () => zip.openReadStreamPromise(entry), entry.crc32));
    }
    return files;
}
