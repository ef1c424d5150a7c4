/** The unit of HEIF, MP4 and QuickTime files. `start` and `end` enclose its header too. */
export interface Box {
    type: string;
    body: Buffer;
    start: number;
    end: number;
}

/** The boxes that follow one another from `start`, up to the first that is not whole. */
export function* boxesIn(bytes: Buffer, start = 0): Generator<Box> {
    while (start + 8 <= bytes.length) {
        const stated = bytes.readUInt32BE(start);
        const headerSize = stated === 1 ? 16 : 8;
        if (start + headerSize > bytes.length) return;
        const size =
            stated === 1
                ? Number(bytes.readBigUInt64BE(start + 8))
                : stated || bytes.length - start;
        const end = start + size;
        const type = bytes.toString('latin1', start + 4, start + 8);
        if (size < headerSize || end > bytes.length || !/^[ -~©]{4}$/.test(type)) return;
        yield { type, body: bytes.subarray(start + headerSize, end), start, end };
        start = end;
    }
}

export function findBox(bytes: Buffer, type: string, start = 0): Buffer | undefined {
    for (const box of boxesIn(bytes, start)) if (box.type === type) return box.body;
    return undefined;
}

/** Reads big-endian numbers of any width in bytes, one after another. Throws at the end. */
export function numbersOf(bytes: Buffer): (width: number) => number {
    let at = 0;
    return (width) => {
        let value = 0;
        for (let read = 0; read < width; read++) value = value * 256 + bytes.readUInt8(at++);
        return value;
    };
}
