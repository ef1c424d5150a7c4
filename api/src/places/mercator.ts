/* Web Mercator on a unit square: x runs east from the date line, and y south from the top. */

const MOST_LATITUDE = 85.0511287798;
const RADIANS = Math.PI / 180;

/** The world's width in points at zoom 0. Each step of zoom doubles it. */
export const WORLD_POINTS = 256;

export const longitudeToX = (longitude: number): number => longitude / 360 + 0.5;

export function latitudeToY(latitude: number): number {
    const held = Math.max(-MOST_LATITUDE, Math.min(MOST_LATITUDE, latitude));
    return 0.5 - Math.asinh(Math.tan(held * RADIANS)) / (2 * Math.PI);
}

/** Goes round the world as often as needed. */
export const xToLongitude = (x: number): number => (x - Math.floor(x) - 0.5) * 360;

export const yToLatitude = (y: number): number =>
    Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS;
