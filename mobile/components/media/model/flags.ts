import { type Tile, TileFlag } from '@gallery/api';

export const has = (tile: Tile, flag: keyof typeof TileFlag): boolean =>
    (tile.flags & TileFlag[flag]) !== 0;
