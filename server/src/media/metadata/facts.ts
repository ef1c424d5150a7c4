import { MINUTE_MS, parseClock, parseOffset, type Stamp } from '../dates/stamp';
import type { Size } from '../pictures/geometry';

/** ExifTool's values by `Group:Name`. */
export type Tags = Record<string, unknown>;

export interface Position {
    latitude: number;
    longitude: number;
}

/** What a file says about itself. */
export interface Facts {
    captured: Stamp[];
    modified?: Stamp;
    position?: Position;
    make?: string;
    model?: string;
    description?: string;
    /** Both halves of a Live Photo carry the same one. */
    liveContentId?: string;
    isMarkedScreenshot: boolean;
    pngSize?: Size;
}

export const NO_FACTS: Facts = { captured: [], isMarkedScreenshot: false };

/** Tags that hold a wall clock, the most trusted first. */
const LOCAL_DATES = [
    'Composite:SubSecDateTimeOriginal',
    'EXIF:DateTimeOriginal',
    'QuickTime:CreationDate',
    'QuickTime:DateTimeOriginal',
    'XMP:DateTimeOriginal',
    'H264:DateTimeOriginal',
    'RIFF:DateTimeOriginal',
    'MakerNotes:DateTimeOriginal',
    'XML:CreationDateValue',
    'QuickTime:ContentCreateDate',
    'XMP:DateCreated',
    'Composite:DateTimeCreated',
    'Composite:SubSecCreateDate',
    'EXIF:CreateDate',
    'XMP:CreateDate',
    'RIFF:DateCreated',
];

/** Tags that hold a moment. */
const UTC_DATES = [
    'QuickTime:CreateDate',
    'Matroska:DateTimeOriginal',
    'ASF:CreationDate',
    'Composite:GPSDateTime',
];

const DESCRIPTIONS = ['XMP:Description', 'IPTC:Caption-Abstract', 'QuickTime:Description'];

/** All that ExifTool is asked for: in any group unless one is named, and with `#` as a number. */
const WANTED_TAGS = [
    ...LOCAL_DATES,
    ...UTC_DATES,
    ...DESCRIPTIONS,
    ...['EXIF:ModifyDate', 'AndroidTimeZone', 'UserComment'],
    ...['GPSLatitude#', 'GPSLongitude#', 'Make', 'Model', 'AndroidMake', 'AndroidModel'],
    ...['XML:DeviceManufacturer', 'XML:DeviceModelName', 'ContentIdentifier'],
    ...['PNG:ImageWidth', 'PNG:ImageHeight'],
];

/** `JSONQ` quotes every value, so that a model called 1.10 stays text. */
export const FACT_ARGS = [
    ...['-G', '-fast', '-api', 'StructFormat=JSONQ'],
    ...WANTED_TAGS.map((tag) => `-${tag}`),
];

/** Trimmed, and without the NULs that pad camera strings and that PostgreSQL refuses. */
function textOf(value: unknown, maxLength = 200): string | undefined {
    if (typeof value !== 'string' && typeof value !== 'number') return undefined;
    return String(value).replaceAll('\0', '').trim().slice(0, maxLength) || undefined;
}

function inAnyGroup(tags: Tags, ...names: string[]): string[] {
    // EXIF before XMP, which editors rewrite, and before the maker's own notes.
    const keys = Object.keys(tags).sort();
    return names.flatMap((name) =>
        keys.filter((key) => key.endsWith(`:${name}`)).flatMap((key) => textOf(tags[key]) ?? [])
    );
}

/** 0/0 is what a camera writes when it has no fix. */
export function positionOf(latitude = Number.NaN, longitude = Number.NaN): Position | undefined {
    const isOnEarth = Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;
    return isOnEarth && (latitude !== 0 || longitude !== 0) ? { latitude, longitude } : undefined;
}

function captureDates(tags: Tags): Stamp[] {
    const clockAt = (key: string) => parseClock(textOf(tags[key]) ?? '');
    const androidOffset = parseOffset(inAnyGroup(tags, 'AndroidTimeZone')[0]);
    const moment = (utc: number): Stamp =>
        androidOffset === undefined
            ? { utc }
            : { local: utc + androidOffset * MINUTE_MS, offset: androidOffset };

    const clocks = LOCAL_DATES.flatMap((key) => clockAt(key) ?? []);
    const stamps = LOCAL_DATES.flatMap((key) => {
        const clock = clockAt(key);
        if (!clock) return [];
        if (key.startsWith('QuickTime') && textOf(tags[key])?.endsWith('Z'))
            return moment(clock.local);
        // Often only one of the tags that give this time gives its offset too.
        const twin = clocks.find(
            ({ local, offset }) => offset !== undefined && Math.abs(local - clock.local) < 1000
        );
        return { local: clock.local, offset: clock.offset ?? twin?.offset };
    });
    const moments = UTC_DATES.flatMap((key) => clockAt(key) ?? []);
    return [...stamps, ...moments.map(({ local }) => moment(local))];
}

export function factsOf(tags: Tags): Facts {
    const numberAt = (key: string): number => Number.parseFloat(String(tags[key]));
    const [position] = ['Composite', 'XMP', 'QuickTime'].flatMap(
        (group) =>
            positionOf(numberAt(`${group}:GPSLatitude`), numberAt(`${group}:GPSLongitude`)) ?? []
    );
    const [width, height] = [numberAt('PNG:ImageWidth'), numberAt('PNG:ImageHeight')];
    return {
        captured: captureDates(tags),
        modified: parseClock(textOf(tags['EXIF:ModifyDate']) ?? ''),
        position,
        make: inAnyGroup(tags, 'Make', 'AndroidMake', 'DeviceManufacturer')[0],
        model: inAnyGroup(tags, 'Model', 'AndroidModel', 'DeviceModelName')[0],
        description: DESCRIPTIONS.flatMap((key) => textOf(tags[key], 10_000) ?? [])[0],
        liveContentId: inAnyGroup(tags, 'ContentIdentifier')[0],
        isMarkedScreenshot: inAnyGroup(tags, 'UserComment').includes('Screenshot'),
        pngSize: width && height ? { width, height } : undefined,
    };
}
