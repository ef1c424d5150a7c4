export const BLOCK_BYTES = 2 ** 20;

const { port1: nowhere } = new MessageChannel();
nowhere.close();

/** Memory that is sent to a closed port is freed at once. The collector lets 30 MB pile up. */
function free(bytes: Buffer): void {
    const { buffer } = bytes;
    if (buffer instanceof ArrayBuffer && buffer.byteLength === bytes.length) {
        nowhere.postMessage(null, [buffer]);
    }
}

/**
 * Regroups a stream into blocks, which take fewer calls to hash and write. It empties each chunk
 * that it has read, and a block is valid only until the next is asked for.
 */
export async function* inBlocks(chunks: AsyncIterable<Buffer>): AsyncIterable<Buffer> {
    const block = Buffer.allocUnsafeSlow(BLOCK_BYTES);
    let filled = 0;
    for await (const chunk of chunks) {
        for (let taken = 0; taken < chunk.length; ) {
            const copied = chunk.copy(block, filled, taken);
            taken += copied;
            filled += copied;
            if (filled < BLOCK_BYTES) continue;
            yield block;
            filled = 0;
        }
        free(chunk);
    }
    yield block.subarray(0, filled);
    free(block);
}
