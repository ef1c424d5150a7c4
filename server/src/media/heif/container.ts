import { type Box, boxesIn, findBox, numbersOf } from '../boxes';

/** A coded picture, or a recipe such as a grid that names others. */
export interface Item {
    id: number;
    type: string;
    /** In the order in which they apply. */
    properties: Box[];
    /** Short or empty when the file was cut off. */
    data(): Buffer;
    /** The items that this one refers to in the given way. */
    references(kind: string): Item[];
}

export interface Heif {
    primary: Item;
    items: Item[];
}

/** A "full box" begins with a version and three bytes of flags. */
function fullBox(body: Buffer | undefined) {
    if (!body) throw new Error('Its header is incomplete');
    const next = numbersOf(body);
    return { body, next, version: next(1), flags: next(3) };
}

function readTypes(iinf: Buffer | undefined): Map<number, string> {
    const list = fullBox(iinf);
    const types = new Map<number, string>();
    for (const entry of boxesIn(list.body, list.version === 0 ? 6 : 8)) {
        const { body, next, version } = fullBox(entry.body);
        const idSize = version > 2 ? 4 : 2;
        types.set(next(idSize), body.toString('latin1', 6 + idSize, 10 + idSize));
    }
    return types;
}

function readExtents(iloc: Buffer | undefined, file: Buffer, idat: Buffer): Map<number, Buffer[]> {
    const { next, version } = fullBox(iloc);
    const sizes = next(2);
    const [offsetSize = 0, lengthSize = 0, baseSize = 0, indexSize = 0] = [12, 8, 4, 0].map(
        (shift) => (sizes >> shift) & 15
    );
    const idSize = version < 2 ? 2 : 4;
    const extents = new Map<number, Buffer[]>();
    for (let left = next(idSize); left > 0; left--) {
        const id = next(idSize);
        const source = version > 0 && (next(2) & 15) === 1 ? idat : file;
        next(2);
        const base = next(baseSize);
        const count = next(2);
        const parts = Array.from({ length: lengthSize > 0 ? count : 1 }, () => {
            next(version > 0 ? indexSize : 0);
            const start = base + next(offsetSize);
            return source.subarray(start, start + (next(lengthSize) || source.length));
        });
        extents.set(id, parts);
    }
    return extents;
}

function readProperties(iprp: Buffer): Map<number, Box[]> {
    const all = [...boxesIn(findBox(iprp, 'ipco') ?? Buffer.alloc(0))];
    const properties = new Map<number, Box[]>();
    for (const box of boxesIn(iprp)) {
        if (box.type !== 'ipma') continue;
        const { next, version, flags } = fullBox(box.body);
        for (let left = next(4); left > 0; left--) {
            const id = next(version < 1 ? 2 : 4);
            const numbers = Array.from({ length: next(1) }, () =>
                flags & 1 ? next(2) & 0x7fff : next(1) & 0x7f
            );
            properties.set(
                id,
                numbers.flatMap((number) => all[number - 1] ?? [])
            );
        }
    }
    return properties;
}

/** The targets of each `<kind> <item id>`. */
function readReferences(iref: Buffer | undefined): Map<string, number[]> {
    const references = new Map<string, number[]>();
    if (!iref) return references;
    const idSize = fullBox(iref).version === 0 ? 2 : 4;
    for (const { type, body } of boxesIn(iref, 4)) {
        const next = numbersOf(body);
        references.set(
            `${type} ${next(idSize)}`,
            Array.from({ length: next(2) }, () => next(idSize))
        );
    }
    return references;
}

/** Reads the table of contents of a HEIC, HEIF or AVIF file (ISO 23008-12). */
export function readHeif(file: Buffer): Heif {
    const meta = fullBox(findBox(file, 'meta')).body;
    const part = (type: string): Buffer | undefined => findBox(meta, type, 4);
    const extents = readExtents(part('iloc'), file, part('idat') ?? Buffer.alloc(0));
    const properties = readProperties(part('iprp') ?? Buffer.alloc(0));
    const references = readReferences(part('iref'));
    const items = new Map<number, Item>();
    for (const [id, type] of readTypes(part('iinf'))) {
        items.set(id, {
            id,
            type,
            properties: properties.get(id) ?? [],
            data() {
                const parts = extents.get(id) ?? [];
                const size = parts.reduce((sum, each) => sum + each.length, 0);
                return Buffer.concat(parts, Math.min(size, file.length));
            },
            references: (kind) =>
                (references.get(`${kind} ${id}`) ?? []).flatMap((each) => items.get(each) ?? []),
        });
    }
    const { next, version } = fullBox(part('pitm'));
    const primary = items.get(next(version === 0 ? 2 : 4));
    if (!primary) throw new Error('It names no main picture');
    return { primary, items: [...items.values()] };
}
