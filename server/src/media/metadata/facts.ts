import { MINUTE_MS, parseClock, parseOffset, type Stamp } from '../dates/stamp';

/** ExifTool's values by `Group:Name`, unconverted. */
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
    'PNG:CreationTime',
    'RIFF:DateCreated',
];

/** Containers keep a moment. */
const UTC_DATES = ['QuickTime:CreateDate', 'Matroska:DateTimeOriginal', 'ASF:CreationDate'];

const DESCRIPTIONS = ['XMP:Description', 'IPTC:Caption-Abstract', 'QuickTime:Description'];

/** All that ExifTool is asked for. A name without a group stands for that name in any group. */
export const WANTED_TAGS = [
    ...LOCAL_DATES,
    ...UTC_DATES,
    ...DESCRIPTIONS,
    ...['EXIF:ModifyDate', 'Composite:GPSDateTime', 'AndroidTimeZone', 'UserComment'],
    ...['GPSLatitude', 'GPSLongitude', 'Make', 'Model', 'AndroidMake', 'AndroidModel'],
    ...['DeviceManufacturer', 'DeviceModelName', 'ContentIdentifier'],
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
export function positionOf(latitude: unknown, longitude: unknown): Position | undefined {
    if (typeof latitude !== 'number' || typeof longitude !== 'number') return undefined;
    const isOnEarth = Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;
    return isOnEarth && (latitude !== 0 || longitude !== 0) ? { latitude, longitude } : undefined;
}

function captureDates(tags: Tags): Stamp[] {
    const clockAt = (key: string) => parseClock(textOf(tags[key]) ?? '') ?? [];
    const clocks = LOCAL_DATES.flatMap((key): Stamp | [] => {
        const clock = parseClock(textOf(tags[key]) ?? '');
        const isMoment = key.startsWith('QuickTime') && textOf(tags[key])?.endsWith('Z');
        return clock && isMoment ? { utc: clock.local } : (clock ?? []);
    });
    const offset = parseOffset(inAnyGroup(tags, 'AndroidTimeZone')[0]);
    const moments = [...UTC_DATES, 'Composite:GPSDateTime']
        .flatMap(clockAt)
        .map(({ local: utc }) =>
            offset === undefined ? { utc } : { local: utc + offset * MINUTE_MS, offset }
        );
    return [...clocks, ...moments];
}

export function factsOf(tags: Tags): Facts {
    const [position] = ['Composite', 'XMP', 'QuickTime'].flatMap(
        (group) => positionOf(tags[`${group}:GPSLatitude`], tags[`${group}:GPSLongitude`]) ?? []
    );
    return {
        captured: captureDates(tags),
        modified: parseClock(textOf(tags['EXIF:ModifyDate']) ?? ''),
        position,
        make: inAnyGroup(tags, 'Make', 'AndroidMake', 'DeviceManufacturer')[0],
        model: inAnyGroup(tags, 'Model', 'AndroidModel', 'DeviceModelName')[0],
        description: DESCRIPTIONS.flatMap((key) => textOf(tags[key], 10_000) ?? [])[0],
        liveContentId: inAnyGroup(tags, 'ContentIdentifier')[0],
        isMarkedScreenshot: inAnyGroup(tags, 'UserComment').includes('Screenshot'),
    };
}
