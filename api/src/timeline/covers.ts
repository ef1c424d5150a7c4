import type { Tile } from '../assets/tile';
import { dayText } from '../wall-clock';

/** About a phone's screen of months or days. */
export const MOST_COVERS = 24;

interface Position {
    day: string;
    offset: number;
}

/** The tile at each position that holds one. Beyond a day's end, a page would go on into the next. */
export async function tilesAt(
    positions: Position[],
    page: (from: Position & { limit: number }) => Promise<Tile[]>
): Promise<Tile[]> {
    const pages = positions.map(async (position) =>
        (await page({ ...position, limit: 1 })).filter(
            (tile) => dayText(tile.takenAtMs) === position.day
        )
    );
    return (await Promise.all(pages)).flat();
}
