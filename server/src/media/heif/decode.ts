import type { Sharp } from 'sharp';
import { isHdr } from '../av/color';
import { assertDrawableSize } from '../limits';
import { type Sizing, sizeAfter } from '../pictures/geometry';
import { type Decoded, fromRaster, portable, toRaster, upright } from '../pictures/raster';
import { readHeif } from './container';
import { alphaOf, type Layout, layoutOf } from './layout';
import { decodeTiles } from './tiles';

/** Shrinking blends the padding of the last tiles, often green, into this many pixels beside it. */
const BLEED = 2;

/** Where a stretch of the grid lies once the grid's side has shrunk from `whole` to `shrunk`. */
function shrunkSpan(start: number, length: number, whole: number, shrunk: number) {
    const scale = shrunk / whole;
    const from = Math.floor(start * scale);
    const bleed = scale < 1 && start + length < whole ? BLEED : 0;
    const to = Math.min(shrunk, Math.round((start + length) * scale) - bleed);
    return { from, length: Math.max(1, to - from) };
}

function decodeArea(layout: Layout, sizeFor: Sizing, channels: 1 | 3): Sharp {
    const { area, tiles, columns, tileSize } = layout;
    const rows = Math.ceil(tiles.length / columns);
    const grid = decodeTiles(layout, (sizeFor(area).width + 2 * BLEED) / area.width, channels);
    const x = shrunkSpan(area.left, area.width, tileSize.width * columns, grid.width);
    const y = shrunkSpan(area.top, area.height, tileSize.height * rows, grid.height);
    return fromRaster(grid).extract({
        left: x.from,
        top: y.from,
        width: x.length,
        height: y.length,
    });
}

/** HEIC, HEIF and AVIF. */
export async function decodeHeif(file: Buffer, sizeFor: Sizing): Promise<Decoded> {
    const heif = readHeif(file);
    const layout = layoutOf(heif.primary);
    assertDrawableSize(layout.area);
    const isToneMapped = layout.coding && isHdr({ colorTrc: layout.coding.transfer });
    let raster = await toRaster(decodeArea(layout, sizeFor, 3));

    const alpha = alphaOf(heif);
    if (alpha) {
        const { width, height } = raster;
        const mask = decodeArea(layoutOf(alpha), sizeFor, 1).resize(width, height, { fit: 'fill' });
        const { data } = await toRaster(mask.extractChannel(0));
        const raw = { width, height, channels: 1 } as const;
        raster = await toRaster(fromRaster(raster).joinChannel(data, { raw }));
    }
    return {
        ...(await portable(
            await upright(raster, layout.turn),
            isToneMapped ? undefined : layout.profile
        )),
        size: sizeAfter(layout.turn, layout.area),
    };
}
