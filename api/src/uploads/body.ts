/** A Blob in browsers, or a stream or bytes in Node. Phones upload from disk, outside axios. */
export type UploadBody = Blob | Uint8Array | AsyncIterable<Uint8Array>;

export interface PartReader {
    /** `start` may never be less than the one before. */
    read(start: number, end: number): Promise<Blob | ArrayBuffer>;
    close(): Promise<unknown>;
}

/** A stream, such as that of a file in a zip, cannot seek. So the last part is held for another try. */
export function partReader(body: UploadBody): PartReader {
    if (!(Symbol.asyncIterator in body)) {
        const blob = new Blob([body as Blob]);
        return { read: async (start, end) => blob.slice(start, end), close: async () => {} };
    }
    const chunks = body[Symbol.asyncIterator]();
    let held: { at: number; bytes: Uint8Array }[] = [];
    let position = 0;
    return {
        async read(start, end) {
            held = held.filter(({ at, bytes }) => at + bytes.length > start);
            while (position < end) {
                const { value: bytes, done } = await chunks.next();
                if (done) throw new Error('The file changed while it was sent');
                if (position + bytes.length > start) held.push({ at: position, bytes });
                position += bytes.length;
            }
            const part = new Uint8Array(end - start);
            for (const { at, bytes } of held.filter(({ at }) => at < end)) {
                const wanted = bytes.subarray(Math.max(0, start - at), end - at);
                part.set(wanted, Math.max(0, at - start));
            }
            return part.buffer;
        },
        close: async () => chunks.return?.(),
    };
}
