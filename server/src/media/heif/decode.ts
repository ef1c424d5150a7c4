import type { Sharp } from 'sharp';
import { isHdr } from '../av/color';
import { assertDrawableSize } from '../limits';
import { previewSize, sizeAfter } from '../pictures/geometry';
import { type Decoded, fromRaster, inSrgb, toRaster, upright } from '../pictures/raster';
import { readHeif } from './container';
import { alphaOf, type Layout, layoutOf } from './layout';
import { decodeTiles } from './tiles';

function decodeArea(layout: Layout, channels: 1 | 3): Sharp {
    const { area, tiles, columns, tileSize } = layout;
    const grid = decodeTiles(layout, previewSize(area).width / area.width, channels);
    const across = grid.width / (tileSize.width * columns);
    const down = grid.height / (tileSize.height * Math.ceil(tiles.length / columns));
    const [left, top] = [Math.floor(area.left * across), Math.floor(area.top * down)];
    return fromRaster(grid).extract({
        left,
        top,
        width: Math.min(Math.round(area.width * across) || 1, grid.width - left),
        height: Math.min(Math.round(area.height * down) || 1, grid.height - top),
    });
}

/** HEIC, HEIF and AVIF. */
export async function decodeHeif(file: Buffer): Promise<Decoded> {
    const heif = readHeif(file);
    const layout = layoutOf(heif.primary);
    assertDrawableSize(layout.area);
    const isToneMapped = layout.coding && isHdr({ colorTrc: layout.coding.transfer });
    let raster = await toRaster(decodeArea(layout, 3));
    raster = await inSrgb(raster, isToneMapped ? undefined : layout.profile);

    const alpha = alphaOf(heif);
    if (alpha) {
        const { width, height } = raster;
        const mask = decodeArea(layoutOf(alpha), 1).resize(width, height, { fit: 'fill' });
        const { data } = await toRaster(mask.extractChannel(0));
        const raw = { width, height, channels: 1 } as const;
        raster = await toRaster(fromRaster(raster).joinChannel(data, { raw }));
    }
    return {
        raster: await upright(raster, layout.turn),
        size: sizeAfter(layout.turn, layout.area),
    };
}
