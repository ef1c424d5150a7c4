import { isHdr } from '../av/color';
import { assertDrawableSize } from '../limits';
import { previewSize, type Size, scaled, sizeAfter } from '../pictures/geometry';
import {
    type Decoded,
    fromRaster,
    inSrgb,
    type Raster,
    toRaster,
    upright,
} from '../pictures/raster';
import { readHeif } from './container';
import { alphaOf, type Layout, layoutOf } from './layout';
import { decodeTiles } from './tiles';

async function decodeArea(layout: Layout, wanted: Size, channels: 1 | 3): Promise<Raster> {
    const { area, columns, tileSize } = layout;
    const grid = decodeTiles(layout, Math.min(1, wanted.width / area.width), channels);
    const scale = grid.width / (columns * tileSize.width);
    const [left, top] = [Math.floor(area.left * scale), Math.floor(area.top * scale)];
    const { width, height } = scaled(area, scale);
    const picture = fromRaster(grid)
        .extract({
            left,
            top,
            width: Math.min(width, grid.width - left),
            height: Math.min(height, grid.height - top),
        })
        .resize(wanted.width, wanted.height, { fit: 'fill' });
    return toRaster(channels === 1 ? picture.extractChannel(0) : picture);
}

/** HEIC, HEIF and AVIF. */
export async function decodeHeif(file: Buffer): Promise<Decoded> {
    const heif = readHeif(file);
    const layout = layoutOf(heif.primary);
    assertDrawableSize(layout.area);
    const wanted = previewSize(layout.area);
    const isToneMapped = layout.coding && isHdr({ colorTrc: layout.coding.transfer });
    let raster = await decodeArea(layout, wanted, 3);
    raster = await inSrgb(raster, isToneMapped ? undefined : layout.profile);

    const alpha = alphaOf(heif);
    if (alpha) {
        const { data } = await decodeArea(layoutOf(alpha), wanted, 1);
        const raw = { ...wanted, channels: 1 } as const;
        raster = await toRaster(fromRaster(raster).joinChannel(data, { raw }));
    }
    return {
        raster: await upright(raster, layout.turn),
        size: sizeAfter(layout.turn, layout.area),
    };
}
