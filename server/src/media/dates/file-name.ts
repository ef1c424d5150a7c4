import { MONTHS, monthNumber } from '@gallery/api';
import { calendarMs, HALF_OF_DAY, HOUR_MS, hourOfDay, type Stamp } from './stamp';

export interface NamedDate {
    stamp: Stamp;
    /** The name gives only the day, and the stamp is its noon. */
    isWholeDay: boolean;
}

const YEAR = String.raw`(?<year>(?:18|19|20)\d\d)`;
const MONTH = String.raw`(?<month>\d\d?)`;
const DAY = String.raw`(?<day>\d\d?)`;
const MONTH_NAME = `(?<![a-z])(?<month>${MONTHS.flatMap((name) => [name, name.slice(0, 3)]).join('|')})`;
const DAY_PAST_12 = String.raw`(?<day>1[3-9]|[23]\d)`;

/** Ways to write a day. `03-04-2019` is not among them: it is March to some, and April to others. */
const DAYS = [
    String.raw`(?<year>(?:19|20)\d\d)_?(?<month>\d\d)(?<day>\d\d)`,
    String.raw`${YEAR}(?<mark>[-_. ])(?<month>\d\d)\k<mark>(?<day>\d\d)`,
    `${YEAR}[-.年]${MONTH}[-.月]${DAY}日?`,
    String.raw`${DAY}\.${MONTH}\.${YEAR}`,
    `(?<=^ScreenRecording_|^CamScanner )${MONTH}-${DAY}-${YEAR}`,
    `${MONTH}-${DAY_PAST_12}-${YEAR}`,
    `${DAY_PAST_12}-${MONTH}-${YEAR}`,
    // Telegram's exports: `photo_12@01-03-2019_11-04-22`.
    String.raw`${DAY}-${MONTH}-${YEAR}(?=[_ ]\d\d[-.]\d\d[-.]\d\d)`,
    `${DAY}[- ]${MONTH_NAME},?[- ]${YEAR}`,
    `${MONTH_NAME} ${DAY},? ${YEAR}`,
].map((day) => new RegExp(String.raw`(?<!\d)${day}`, 'giu'));

/** What stands between day and time may be a word in any language: `at`, `um`, `à`, `a la(s)`. */
const GAP = String.raw`(?:[-_ ,.T]{0,3}|(?: [\p{L}\p{M}.()]{1,6}){1,2} ?)`;
const TIME = new RegExp(
    String.raw`^${GAP}(?:(\d\d)(\d\d)(\d\d)|(\d\d?)[-_.:;h ](\d\d)[-_.:;m ](\d\d))(?!\d{5})` +
        String.raw`(?:\s?(?:${HALF_OF_DAY}))?`,
    'iu'
);

const HALF = new RegExp(`(?<![a-z])(?:${HALF_OF_DAY})`, 'i');

/** Unix time from 2008 to 2033. Other numbers have ten digits too, so seconds need a known prefix. */
const UNIX_MS = /^(?:[a-z_. -]{2,})?(1[2-9]\d{11})(?:[-_ .(]|$)/i;
const UNIX_SECONDS =
    /^(?:FB_IMG_|FB_VID_|mmexport|line_|IMG_|VID_|image-|video-|Screenshot_|RPReplay_Final)?(1[2-9]\d{8})(?:[-_ .(]|$)/i;

/** UUIDs, hashes and the ids of Facebook and Flickr, whose digits would now and then spell a date. */
const RANDOM =
    /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}|(?=\d*[a-f])[0-9a-f]{16,}|^\d+_[0-9a-f]{10,}(?:_\d+)?_[a-z]\b/gi;

/** Pixel phones, OneDrive and Zoom name their files in UTC. */
const NAMED_IN_UTC = /PXL_\d|_iOS\b|^GMT\d/i;

function dateAt(match: RegExpExecArray): NamedDate | undefined {
    const { year, month = '', day } = match.groups ?? {};
    const date = [Number(year), Number(month) || monthNumber(month), Number(day)];
    const rest = match.input.slice(match.index + match[0].length);
    const [time, ...parts] = rest.match(TIME) ?? [];
    const [hour = 0, ...lesser] = parts.filter(Boolean).map(Number);
    // Chinese and Korean put the half of the day before the time.
    const half = time?.match(HALF)?.[0];
    const clock = time ? calendarMs([...date, hourOfDay(hour, half), ...lesser]) : undefined;
    if (clock !== undefined) {
        const stamp = NAMED_IN_UTC.test(match.input) ? { utc: clock } : { local: clock };
        return { stamp, isWholeDay: false };
    }
    const start = /^\d/.test(rest) ? undefined : calendarMs(date);
    if (start === undefined) return undefined;
    return { stamp: { local: start + 12 * HOUR_MS }, isWholeDay: true };
}

function unixTime(name: string): NamedDate | undefined {
    const digits = (name.match(UNIX_MS) ?? name.match(UNIX_SECONDS))?.[1];
    return digits
        ? { stamp: { utc: Number(digits.padEnd(13, '0')) }, isWholeDay: false }
        : undefined;
}

/** The date in a name that a phone, a screenshot tool, a messenger or a person gave. */
export function dateInName(fileName: string): NamedDate | undefined {
    const name = fileName
        .replace(/^.*[/\\]/s, '')
        .normalize()
        .replace(RANDOM, ' ');
    const dates = DAYS.flatMap((day) => [...name.matchAll(day)])
        .sort((a, b) => a.index - b.index)
        .flatMap((match) => dateAt(match) ?? []);
    return dates.find(({ isWholeDay }) => !isWholeDay) ?? unixTime(name) ?? dates[0];
}
