import { reasonOf } from '../errors';
import type { ImportFile } from './report';

/** Lightroom's, with many masks, reach a few megabytes. */
const MAX_SIDECAR_BYTES = 20e6;

export async function readSidecar<Parsed>(
    file: ImportFile,
    parse: (bytes: Uint8Array) => Parsed
): Promise<Parsed | Error> {
    if (file.byteSize > MAX_SIDECAR_BYTES) {
        return new Error(`It is larger than ${MAX_SIDECAR_BYTES / 1e6} MB`);
    }
    return file
        .bytes()
        .then(parse)
        .catch((error) => new Error(reasonOf(error)));
}
