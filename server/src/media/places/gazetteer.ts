import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import zoneAt from '@photostructure/tz-lookup';
import { around, distance } from 'geokdbush';
import KDBush from 'kdbush';
import { packagePath } from '../../platform/package';
import type { Position } from '../metadata/facts';

export interface Place {
    city: string | null;
    region: string | null;
    country: string | null;
    /** The IANA time zone. */
    zone: string;
}

/** Further from a town than the first, a photo has no city; than the second, no place at all. */
const [CITY_KM, COUNTRY_KM] = [30, 200];

const unpack = async (name: string): Promise<Buffer> =>
    promisify(gunzip)(await readFile(packagePath('server', 'data', 'places', name)));

// The lines stay bytes: as objects they would take ten times the memory.
const [points, text] = await Promise.all([unpack('index.bin.gz'), unpack('places.tsv.gz')]);
const index = KDBush.from(new Uint8Array(points).buffer);
const lineStarts = new Uint32Array(index.numItems + 1);
for (let line = 0, at = 0; line < index.numItems; line++) {
    at = text.indexOf(0x0a, at) + 1;
    lineStarts[line + 1] = at;
}

function townAt(line: number, from: Position) {
    const [city, region, country, ...numbers] = text
        .toString('utf8', lineStarts[line], lineStarts[line + 1])
        .split('\t');
    const [population = 0, longitude = 0, latitude = 0] = numbers.map(Number);
    const km = distance(from.longitude, from.latitude, longitude, latitude);
    // A city's edge is nearer to the next village's centre than to its own.
    return { city, region, country, km, remoteness: km / Math.cbrt(population + 1000) };
}

export function placeAt(position: Position): Place {
    const { latitude, longitude } = position;
    const towns = around(index, longitude, latitude, 16, COUNTRY_KM).map((line) =>
        townAt(line, position)
    );
    const [nearest] = towns;
    const [town] = towns
        .filter(({ km, country }) => km <= CITY_KM && country === nearest?.country)
        .sort((a, b) => a.remoteness - b.remoteness);
    return {
        city: town?.city ?? null,
        region: (town ?? nearest)?.region || null,
        country: nearest?.country ?? null,
        zone: zoneAt(latitude, longitude),
    };
}
