import { createHash } from 'node:crypto';

/** An asset's checksum: the SHA-1 of its bytes, in hex. */
export async function checksumOf(chunks: AsyncIterable<Uint8Array>): Promise<string> {
    const hash = createHash('sha1');
    for await (const chunk of chunks) hash.update(chunk);
    return hash.digest('hex');
}
