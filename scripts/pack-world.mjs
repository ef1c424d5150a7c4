// Packs the map that the app draws without tiles: `node scripts/pack-world.mjs`.
import { readFileSync, writeFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { feature } from 'topojson-client';
import { tsImport } from 'tsx/esm/api';

const { latitudeToY, longitudeToX, WORLD_POINTS } = await tsImport(
    '../api/src/places/mercator.ts',
    import.meta.url
);

const GRID = 2 ** 16;
const LEAST_POPULATION = 50_000;
const LAST_ZOOM = 10;

/** The room that a name takes, in points. */
const [LETTER_WIDTH, LINE_HEIGHT, GAP] = [7.5, 18, 22];

const read = (path) => readFileSync(new URL(`../${path}`, import.meta.url));

const project = ([longitude, latitude]) => [longitudeToX(longitude), latitudeToY(latitude)];

/** A ring that crosses the date line goes on past it. Antarctica's is closed far below the world. */
function unbroken(ring) {
    const points = [];
    for (const [x, y] of ring.map(project)) {
        points.push([x + Math.round((points.at(-1)?.[0] ?? x) - x), y]);
    }
    const [first, last] = [points[0][0], points.at(-1)[0]];
    return Math.abs(first - last) < 0.5 ? points : [...points, [last, 2], [first, 2]];
}

function areaAndCentre(points) {
    let [area, x, y] = [0, 0, 0];
    for (const [at, [x1, y1]] of points.entries()) {
        const [x0, y0] = points.at(at - 1);
        const cross = x0 * y1 - x1 * y0;
        [area, x, y] = [area + cross, x + (x0 + x1) * cross, y + (y0 + y1) * cross];
    }
    return { area: Math.abs(area) / 2, x: (x / (3 * area) + 1) % 1, y: y / (3 * area) };
}

// Antarctica comes with a ring round the pole itself, which is left out.
const atlas = JSON.parse(read('node_modules/world-atlas/countries-50m.json'));
const countries = feature(atlas, atlas.objects.countries).features.map(
    ({ geometry, properties }) => ({
        name: properties.name,
        rings: (geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat())
            .filter((ring) => ring.some(([, latitude]) => latitude > -89))
            .map(unbroken),
    })
);

const countryLabels = countries
    .map(({ name, rings }) => ({
        name,
        ...rings
            .map((ring) => areaAndCentre(ring.map(([x, y]) => [x, Math.min(1, y)])))
            .sort((a, b) => b.area - a.area)[0],
    }))
    .sort((a, b) => b.area - a.area)
    // A country is named once it is about as wide as a short word.
    .map((label) => ({
        ...label,
        isTown: false,
        zoom: Math.log2(22 / Math.sqrt(label.area) / WORLD_POINTS),
    }));

const townLabels = String(gunzipSync(read('server/data/places/places.tsv.gz')))
    .trim()
    .split('\n')
    .map((line) => line.split('\t'))
    .map(([name, , country, population, ...position]) => {
        const [x, y] = project(position.map(Number));
        return {
            name,
            key: `${name}, ${country}`,
            population: Number(population),
            x,
            y,
            isTown: true,
        };
    })
    .filter(({ population }) => population >= LEAST_POPULATION)
    .sort((a, b) => b.population - a.population)
    // A district carries its city's name.
    .filter((town, at, towns) => towns.findIndex(({ key }) => key === town.key) === at)
    .map((town) => ({ ...town, zoom: 3 + 1.7 * Math.log10(5e6 / Math.min(5e6, town.population)) }));

/** Puts each name off until the zoom at which it clears all the more important ones. */
function spaced(labels) {
    const placed = [];
    for (const label of labels) {
        let { zoom } = label;
        for (const other of placed) {
            const width = ((label.name.length + other.name.length) * LETTER_WIDTH) / 2 + GAP;
            const scale = Math.min(
                width / Math.abs(label.x - other.x),
                (LINE_HEIGHT + GAP / 2) / Math.abs(label.y - other.y)
            );
            const apart = Math.log2(scale / WORLD_POINTS);
            if (apart > other.zoom) zoom = Math.max(zoom, apart);
        }
        if (zoom <= LAST_ZOOM) placed.push({ ...label, zoom });
    }
    return placed;
}

function steps(ring) {
    const numbers = ring.flat().map((value) => Math.round(value * GRID));
    return numbers.map((value, at) => value - (numbers[at - 2] ?? 0));
}

const world = {
    grid: GRID,
    rings: countries.flatMap(({ rings }) => rings.map(steps)),
    labels: spaced([...countryLabels, ...townLabels]).map(({ name, x, y, zoom, isTown }) => [
        name,
        Math.round(x * GRID),
        Math.round(y * GRID),
        Math.ceil(zoom * 10) / 10,
        Number(isTown),
    ]),
};
writeFileSync(new URL('../mobile/lib/map/data/world.json', import.meta.url), JSON.stringify(world));
