import { MONTHS } from '../wall-clock';
import { compact, decodeText, type SidecarFacts } from './facts';

type ICloudList =
    | { kind: 'details'; photos: [name: string, facts: SidecarFacts][] }
    | { kind: 'album'; names: string[] }
    | { kind: 'other' };

const FIELD = /(?:^|,)(?:"((?:[^"]|"")*)"|([^,]*))/g;

const fieldsOf = (line: string): string[] =>
    [...line.matchAll(FIELD)].map(([, quoted, bare = '']) => quoted?.replaceAll('""', '"') ?? bare);

/** `Saturday June 4,2022 12:11 PM GMT` */
function readMoment(text = ''): string | undefined {
    const match = / (\w{3})\w* (\d\d?), ?(\d{4}) (\d\d?):(\d\d)\s([AP])M GMT$/.exec(text);
    const [, monthName = '', day, year, hour, minute, half] = match ?? [];
    const month = MONTHS.findIndex((name) => name.slice(0, 3) === monthName);
    if (month < 0 || Number(year) < 1800 || Number(year) > 9000) return undefined;
    const hours = (Number(hour) % 12) + (half === 'P' ? 12 : 0);
    return new Date(
        Date.UTC(Number(year), month, Number(day), hours, Number(minute))
    ).toISOString();
}

/** Reads any CSV file in Apple's copy of iCloud Photos. Each kind is known by its header. */
export function parseICloudList(bytes: Uint8Array): ICloudList {
    const [first = '', ...lines] = decodeText(bytes).split(/[\r\n]+/);
    const header = fieldsOf(first);
    if (first === 'Images')
        return { kind: 'album', names: lines.map((line) => fieldsOf(line)[0] ?? '') };
    if (header[0] !== 'imgName' || header.length === 1) return { kind: 'other' };
    const photos = lines.map(fieldsOf).map((row): [string, SidecarFacts] => {
        const cell = (column: string): string | undefined => row[header.indexOf(column)];
        const sidecar = compact({
            takenAtUtc: readMoment(cell('originalCreationDate')),
            isFavorite: cell('favorite') === 'yes' || undefined,
        });
        return [row[0] ?? '', { sidecar, albums: [], isTrashed: cell('deleted') === 'yes' }];
    });
    return { kind: 'details', photos };
}
