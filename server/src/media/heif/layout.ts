import { numbersOf } from '../boxes';
import { type Area, mirrored, type Size, type Turn, turned, UPRIGHT } from '../pictures/geometry';
import type { Heif, Item } from './container';

/** How coded tiles make up a picture. A picture in one piece is a grid of one. */
export interface Layout {
    tiles: Item[];
    columns: number;
    tileSize: Size;
    /** The part of the grid that is the picture, before it is turned. */
    area: Area;
    turn: Turn;
    profile?: Buffer;
    /** The container's colour description, in the numbers of ITU-T H.273. */
    coding?: { primaries: number; transfer: number; matrix: number; isFullRange: boolean };
}

export const propertyOf = (item: Item, type: string): Buffer | undefined =>
    item.properties.find((box) => box.type === type)?.body;

function sizeOf(item: Item): Size {
    const ispe = propertyOf(item, 'ispe');
    if (!ispe) throw new Error('It does not state its size');
    return { width: ispe.readUInt32BE(4), height: ispe.readUInt32BE(8) };
}

/** A clean aperture is four fractions: its size, and how far its centre is from the picture's. */
function cropped(area: Area, clap: Buffer, turn: Turn): Area {
    const fraction = (at: number): number => clap.readInt32BE(at) / clap.readUInt32BE(at + 4);
    let [width, height, x, y] = [fraction(0), fraction(8), fraction(16), fraction(24)];
    for (let undone = 0; undone < turn.quarters; undone++) {
        [width, height, x, y] = [height, width, y, -x];
    }
    if (turn.isMirrored) x = -x;
    const inset = (whole: number, part: number, shift: number): number =>
        Math.max(0, Math.min(whole - Math.round(part), Math.floor((whole - part) / 2 + shift)));
    const fits = width >= 1 && height >= 1 && width <= area.width && height <= area.height;
    if (!fits || !Number.isFinite(x + y)) return area;
    return {
        left: area.left + inset(area.width, width, x),
        top: area.top + inset(area.height, height, y),
        width: Math.round(width),
        height: Math.round(height),
    };
}

function withProperties(layout: Layout, { properties }: Item): Layout {
    let { area, turn, profile, coding } = layout;
    for (const { type, body } of properties) {
        if (type === 'clap') area = cropped(area, body, turn);
        if (type === 'irot') turn = turned(turn, -(body.readUInt8() & 3));
        // Mode 0 swaps top and bottom, which is a mirroring and half a turn.
        if (type === 'imir') turn = turned(mirrored(turn), body.readUInt8() & 1 ? 0 : 2);
        if (type !== 'colr') continue;
        if (body.toString('latin1', 0, 4) !== 'nclx') profile = body.subarray(4);
        else {
            const next = numbersOf(body.subarray(4));
            const [primaries, transfer, matrix] = [next(2), next(2), next(2)];
            coding = { primaries, transfer, matrix, isFullRange: next(1) >= 128 };
        }
    }
    return { ...layout, area, turn, profile, coding };
}

const MOST_DERIVATIONS = 4;

/** Only the container's turn counts. EXIF's orientation is a copy of it, and at times a wrong one. */
export function layoutOf(item: Item, depth = 0): Layout {
    const sources = item.references('dimg');
    const [first = item] = sources;
    if (depth > MOST_DERIVATIONS) throw new Error('Its pictures refer to each other');
    // A tone map or an overlay is shown by its base, and an identity only adds properties.
    if (item.type === 'tmap' || item.type === 'iovl') return layoutOf(first, depth + 1);
    if (item.type === 'iden') return withProperties(layoutOf(first, depth + 1), item);

    const isGrid = item.type === 'grid';
    const columns = isGrid ? item.data().readUInt8(3) + 1 : 1;
    const tiles = isGrid ? sources : [item];
    const plain = {
        tiles,
        columns,
        tileSize: sizeOf(isGrid ? first : item),
        area: { left: 0, top: 0, ...sizeOf(item) },
        turn: UPRIGHT,
    };
    const { profile, coding } = withProperties(plain, first);
    return withProperties({ ...plain, profile, coding }, item);
}

/** The picture that holds the main picture's transparency, if there is one. */
export const alphaOf = ({ primary, items }: Heif): Item | undefined =>
    items.find(
        (item) =>
            item.references('auxl').includes(primary) &&
            /(:alpha|hevc:2015:auxid:1)\0/.test(propertyOf(item, 'auxC')?.toString('latin1') ?? '')
    );
