import type { Bounds } from '../assets/filter';
import type { MapMarker, Viewport } from './endpoints';
import { latitudeToY, longitudeToX, WORLD_POINTS, xToLongitude, yToLatitude } from './mercator';

/** Markers nearer than this would cover each other. */
const MARKER_POINTS = 64;

/** A viewport that spans more cells is clustered as from further away, to bound the answer. */
const MOST_CELLS = 1200;

export interface Located {
    id: string;
    takenAt: number;
    latitude: number;
    longitude: number;
    /** The position in Web Mercator. */
    x: number;
    y: number;
}

/** Calls `visit` for each asset. It may pass one object again and again, so none is kept. */
export type LocatedAssets = (visit: (asset: Located) => void) => void;

/** `left` and `right` count on past 1 beyond the date line. */
interface Cluster extends Bounds {
    left: number;
    right: number;
    count: number;
    sumX: number;
    sumY: number;
    newest: Pick<Located, 'id' | 'takenAt'>;
}

const emptyCluster = (): Cluster => ({
    west: 0,
    east: 0,
    south: Infinity,
    north: -Infinity,
    left: Infinity,
    right: -Infinity,
    count: 0,
    sumX: 0,
    sumY: 0,
    newest: { id: '', takenAt: -Infinity },
});

const single = Object.assign(emptyCluster(), { count: 1 });

/** The cluster of one asset, until the next call: a new one for each would be most of the work. */
function alone(asset: Located, x: number): Cluster {
    single.west = single.east = asset.longitude;
    single.south = single.north = asset.latitude;
    single.left = single.right = single.sumX = x;
    single.sumY = asset.y;
    single.newest = asset;
    return single;
}

function absorb(cluster: Cluster, other: Cluster): Cluster {
    // Two longitudes a hair apart can share one x.
    if (other.left < cluster.left || (other.left === cluster.left && other.west < cluster.west)) {
        cluster.left = other.left;
        cluster.west = other.west;
    }
    if (
        other.right > cluster.right ||
        (other.right === cluster.right && other.east > cluster.east)
    ) {
        cluster.right = other.right;
        cluster.east = other.east;
    }
    cluster.south = Math.min(cluster.south, other.south);
    cluster.north = Math.max(cluster.north, other.north);
    cluster.count += other.count;
    cluster.sumX += other.sumX;
    cluster.sumY += other.sumY;
    const lead = other.newest.takenAt - cluster.newest.takenAt;
    if (lead > 0 || (lead === 0 && other.newest.id > cluster.newest.id)) {
        cluster.newest = { id: other.newest.id, takenAt: other.newest.takenAt };
    }
    return cluster;
}

/** The cells of a grid fixed to the world that the viewport touches, so panning moves no marker. */
function gridFor({ west, south, east, north }: Bounds, cellsAcross: number) {
    const cellOf = (at: number): number =>
        Math.max(0, Math.min(cellsAcross - 1, Math.floor(at * cellsAcross)));
    const firstColumn = cellOf(longitudeToX(west));
    const lastColumn = cellOf(longitudeToX(east)) + (west > east ? cellsAcross : 0);
    const firstRow = cellOf(latitudeToY(north));
    const columns = Math.min(cellsAcross, lastColumn - firstColumn + 1);
    const rows = cellOf(latitudeToY(south)) - firstRow + 1;
    return { cellsAcross, cellOf, firstColumn, firstRow, columns, rows };
}

function clusterByCell(forEachAsset: LocatedAssets, grid: ReturnType<typeof gridFor>): Cluster[] {
    const { cellsAcross, cellOf, firstColumn, firstRow, columns, rows } = grid;
    const cells: (Cluster | undefined)[] = Array(Math.max(0, columns * rows));
    forEachAsset((asset) => {
        const turns = cellOf(asset.x) < firstColumn ? 1 : 0;
        const column = cellOf(asset.x) + turns * cellsAcross - firstColumn;
        const row = cellOf(asset.y) - firstRow;
        if (column >= columns || row < 0 || row >= rows) return;
        const key = row * columns + column;
        cells[key] = absorb(cells[key] ?? emptyCluster(), alone(asset, asset.x + turns));
    });
    return cells.filter((cell) => cell !== undefined);
}

const intersect = (a: Cluster, b: Cluster): boolean =>
    a.left <= b.right && b.left <= a.right && a.south <= b.north && b.south <= a.north;

const gapBetween = (a: Cluster, b: Cluster): number =>
    Math.max(
        Math.abs(a.sumX / a.count - b.sumX / b.count),
        Math.abs(a.sumY / a.count - b.sumY / b.count)
    );

/** Joins `cluster` with those that it would cover, and with all that their bounds then take in. */
function joinNeighbours(cluster: Cluster, clusters: Set<Cluster>, markerSize: number): void {
    for (const near of clusters) {
        if (near === cluster || gapBetween(cluster, near) >= markerSize) continue;
        const joined = absorb({ ...cluster }, near);
        const taken = [near];
        const findCaught = () =>
            [...clusters].find(
                (other) => intersect(joined, other) && other !== cluster && !taken.includes(other)
            );
        let caught = findCaught();
        while (caught && gapBetween(joined, caught) < 1.5 * markerSize) {
            absorb(joined, caught);
            taken.push(caught);
            caught = findCaught();
        }
        // Better two markers that touch than one that swallows a far-off place.
        if (caught) continue;
        Object.assign(cluster, joined);
        for (const each of taken) clusters.delete(each);
    }
}

/** No two markers' bounds meet, so the assets within a marker's bounds are exactly its own. */
export function clusterMarkers(assets: LocatedAssets, { bounds, zoom }: Viewport): MapMarker[] {
    let grid = gridFor(bounds, (WORLD_POINTS * 2 ** Math.ceil(zoom)) / MARKER_POINTS);
    while (grid.columns * grid.rows > MOST_CELLS) grid = gridFor(bounds, grid.cellsAcross / 2);
    const markerSize = MARKER_POINTS / (WORLD_POINTS * 2 ** zoom);
    const clusters = new Set(clusterByCell(assets, grid).sort((a, b) => b.count - a.count));
    for (const cluster of clusters) joinNeighbours(cluster, clusters, markerSize);
    const rounded = (degrees: number): number => Math.round(degrees * 1e6) / 1e6;
    return [...clusters].map(({ west, south, east, north, count, sumX, sumY, newest }) => ({
        latitude: rounded(yToLatitude(sumY / count)),
        longitude: rounded(xToLongitude(sumX / count)),
        count,
        coverId: newest.id,
        bounds: { west, south, east, north },
    }));
}

/** The bounds of all the assets, across the date line where that is much the shorter way. */
export function extentOf(forEachAsset: LocatedAssets): { count: number; bounds: Bounds | null } {
    const [plain, pacific] = [emptyCluster(), emptyCluster()];
    forEachAsset((asset) => {
        absorb(plain, alone(asset, asset.x));
        absorb(pacific, alone(asset, asset.x < 0.5 ? asset.x + 1 : asset.x));
    });
    if (plain.count === 0) return { count: 0, bounds: null };
    const { count, west, south, east, north } =
        pacific.right - pacific.left < 0.8 * (plain.right - plain.left) ? pacific : plain;
    return { count, bounds: { west, south, east, north } };
}
