const PNG_SIGNATURE_BYTES = 8;

/** A chunk's length, type and checksum. */
const FRAME_BYTES = 12;

/** libvips would unpack all of a PNG's text, and two megabytes of it can hold two gigabytes. */
function withoutPackedText(file: Buffer): Buffer {
    const kept: Buffer[] = [];
    let from = 0;
    for (let at = PNG_SIGNATURE_BYTES; at + FRAME_BYTES <= file.length; ) {
        const type = file.toString('latin1', at + 4, at + 8);
        // libvips reads no text once the pixels have begun.
        if (type === 'IDAT') break;
        const end = at + FRAME_BYTES + file.readUInt32BE(at);
        if (type === 'zTXt' || type === 'iTXt') {
            if (at > from) kept.push(file.subarray(from, at));
            from = end;
        }
        at = end;
    }
    return from === 0 ? file : Buffer.concat([...kept, file.subarray(from)]);
}

/** So that a small file cannot ask for much memory. */
const MOST_PADDING = 20;

/** libvips refuses a WebP that is shorter than it says, but draws one whose end is blank. */
function paddedOut(file: Buffer): Buffer {
    const stated = 8 + file.readUInt32LE(4);
    const isCut = stated > file.length && stated <= MOST_PADDING * file.length;
    return isCut ? Buffer.concat([file], stated) : file;
}

/** A file as libvips reads it best. Most are returned as they are. */
export function tidied(file: Buffer): Buffer {
    if (file.toString('latin1', 1, 4) === 'PNG') return withoutPackedText(file);
    return file.toString('latin1', 8, 12) === 'WEBP' ? paddedOut(file) : file;
}
