export type Point = [x: number, y: number];

export interface Box {
    x: number;
    y: number;
    width: number;
    height: number;
}

/** Three bytes a pixel, row by row. */
export interface RgbImage {
    data: Uint8Array;
    width: number;
    height: number;
}

/** Intersection over union. */
export function overlap(a: Box, b: Box): number {
    const across = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
    const down = Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
    const shared = Math.max(0, across) * Math.max(0, down);
    return shared / (a.width * a.height + b.width * b.height - shared);
}

/** Maps (x, y) to (cos·x − sin·y + dx, sin·x + cos·y + dy). Both `cos` and `sin` hold the scale. */
export interface Similarity {
    cos: number;
    sin: number;
    dx: number;
    dy: number;
}

const centreOf = (points: Point[]): Point => [
    points.reduce((sum, [x]) => sum + x, 0) / points.length,
    points.reduce((sum, [, y]) => sum + y, 0) / points.length,
];

/** The turn, scale and shift that carries `from` closest to `to`, by least squares. */
export function fitSimilarity(from: Point[], to: Point[]): Similarity {
    const [fromX, fromY] = centreOf(from);
    const [toX, toY] = centreOf(to);
    let [along, across, spread] = [0, 0, 0];
    for (const [index, point] of from.entries()) {
        const target = to[index] as Point;
        const [x, y] = [point[0] - fromX, point[1] - fromY];
        const [u, v] = [target[0] - toX, target[1] - toY];
        along += x * u + y * v;
        across += x * v - y * u;
        spread += x * x + y * y;
    }
    const [cos, sin] = [along / spread, across / spread];
    return { cos, sin, dx: toX - cos * fromX + sin * fromY, dy: toY - sin * fromX - cos * fromY };
}
