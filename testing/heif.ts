import { writeFile } from 'node:fs/promises';
import { fromRaster, type Raster, toRaster } from '../server/src/media/pictures/raster';
import { openInput, packetsOf } from '../server/src/media/video/input';
import { makeVideo, withTemporaryPath } from './videos';

function numbers(width: number, ...values: number[]): Buffer {
    const bytes = Buffer.alloc(width * values.length);
    for (const [index, value] of values.entries()) {
        bytes[value < 0 ? 'writeIntBE' : 'writeUIntBE'](value, index * width, width);
    }
    return bytes;
}

function box(type: string, ...parts: (Buffer | string)[]): Buffer {
    const body = Buffer.concat(parts.map((part) => Buffer.from(part)));
    return Buffer.concat([numbers(4, body.length + 8), Buffer.from(type), body]);
}

const fullBox = (type: string, version: number, ...parts: (Buffer | string)[]): Buffer =>
    box(type, numbers(1, version, 0, 0, 0), ...parts);

export const heifProperty = {
    anticlockwise: (quarters: number) => box('irot', numbers(1, quarters)),
    mirror: (mode: 0 | 1) => box('imir', numbers(1, mode)),
    /** The offsets are of its centre from the picture's. */
    crop: (width: number, height: number, x: number, y: number) =>
        box('clap', numbers(4, width, 1, height, 1, x, 1, y, 1)),
    profile: (icc: Buffer) => box('colr', 'prof', icc),
};

async function encodeTiles(picture: Raster, side: number, pixelFormat: string, crf: number) {
    const [columns, rows] = [Math.ceil(picture.width / side), Math.ceil(picture.height / side)];
    const padding = { right: columns * side - picture.width, bottom: rows * side - picture.height };
    const padded = await toRaster(fromRaster(picture).extend(padding));
    const frames: Raster[] = [];
    for (let top = 0; top < padded.height; top += side) {
        for (let left = 0; left < padded.width; left += side) {
            const area = { left, top, width: side, height: side };
            frames.push(await toRaster(fromRaster(padded).extract(area)));
        }
    }
    const options = { g: 1, crf, preset: 'veryfast' };
    const video = await makeVideo({ frames, codec: 'libx265', pixelFormat, options });
    return withTemporaryPath(async (path) => {
        await writeFile(path, video);
        using input = openInput(path);
        const tiles = Array.from(packetsOf(input), ({ data }) => Buffer.from(data ?? ''));
        return { columns, rows, tiles, setUp: Buffer.from(input.video.codecpar.extradata ?? '') };
    });
}

/** A real HEIC: a grid of HEVC tiles, as phones write it. `properties` apply to the grid. */
export async function makeHeic(
    picture: Raster,
    { side = 64, pixelFormat = 'yuv420p', crf = 18, properties = [] as Buffer[] } = {}
): Promise<Buffer> {
    const { columns, rows, tiles, setUp } = await encodeTiles(picture, side, pixelFormat, crf);
    const size = numbers(2, picture.width, picture.height);
    const items = [Buffer.concat([numbers(1, 0, 0, rows - 1, columns - 1), size]), ...tiles];
    const ids = items.map((_, index) => index + 1);
    const ESSENTIAL = 0x80;
    const ofGrid = [3, ...properties.map((_, index) => ESSENTIAL + 4 + index)];
    const ofTile = [ESSENTIAL + 1, 2];

    function header(dataStart: number): Buffer {
        let at = dataStart;
        const locations = items.flatMap(({ length }, index) => {
            at += length;
            return [numbers(2, index + 1, 0, 1), numbers(4, at - length, length)];
        });
        const types = ids.map((id) =>
            fullBox('infe', 2, numbers(2, id, 0), id > 1 ? 'hvc1\0' : 'grid\0')
        );
        const associations = ids.flatMap((id) => {
            const list = id > 1 ? ofTile : ofGrid;
            return [numbers(2, id), numbers(1, list.length, ...list)];
        });
        const sizes = [numbers(4, side, side), numbers(4, picture.width, picture.height)];
        const meta = [
            fullBox('hdlr', 0, numbers(4, 0), 'pict', Buffer.alloc(13)),
            fullBox('pitm', 0, numbers(2, 1)),
            fullBox('iloc', 0, numbers(2, 0x4400, ids.length), ...locations),
            fullBox('iinf', 0, numbers(2, ids.length), ...types),
            fullBox('iref', 0, box('dimg', numbers(2, 1, tiles.length, ...ids.slice(1)))),
            box(
                'iprp',
                box(
                    'ipco',
                    box('hvcC', setUp),
                    ...sizes.map((each) => fullBox('ispe', 0, each)),
                    ...properties
                ),
                fullBox('ipma', 0, numbers(4, ids.length), ...associations)
            ),
        ];
        return Buffer.concat([box('ftyp', 'heic\0\0\0\0mif1heic'), fullBox('meta', 0, ...meta)]);
    }

    return Buffer.concat([header(header(0).length + 8), box('mdat', ...items)]);
}
