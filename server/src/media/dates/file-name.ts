import { calendarMs, HOUR_MS, type Stamp } from './stamp';

export interface NamedDate {
    stamp: Stamp;
    /** The name gives only the day, and the stamp is its noon. */
    isWholeDay: boolean;
}

const DAY = String.raw`(?<!\d)((?:19|20)\d\d)([-_. ]?)(\d\d)\2(\d\d)`;
/** What stands between day and time may be a word in any language: `at`, `um`, `à`, `a las`. */
const GAP = String.raw`(?:[-_ ,.T]{0,3}|(?: [\p{L}\p{M}.]{1,6}){1,2} ?)`;
const TIME = String.raw`(?:(\d\d)(\d\d)(\d\d)|(\d\d?)[-_.:h ](\d\d)[-_.:m ](\d\d))`;
const DAY_AND_TIME = new RegExp(
    String.raw`${DAY}${GAP}${TIME}(?!\d{5})(?:\s?([AP])\.?\s?M\b)?`,
    'iu'
);
const DAY_ALONE = new RegExp(String.raw`${DAY}(?!\d)`);

/** Telegram's exports: `photo_12@21-03-2019_11-04-22`. */
const DAY_FIRST = /(?<!\d)(\d\d)[-.](\d\d)[-.](20\d\d)[_ ](\d\d)[-.](\d\d)[-.](\d\d)/;

/** Unix time from 2008 to 2033, alone or after a prefix that is known to mean it. */
const UNIX_TIME =
    /^(?:FB_IMG_|FB_VID_|mmexport|wx_camera_|microMsg\.|line_|IMG_|VID_|image-)?(1[2-9]\d{8})(\d{3})?(?:[-_ .(]|$)/i;

/** Random names, whose digits would now and then spell a date. */
const RANDOM = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}|(?=\d*[a-f])[0-9a-f]{16,}/gi;

/** Pixel phones and OneDrive name their files in UTC. */
const NAMED_IN_UTC = /^PXL_|_iOS\b/;

function dayAndTime(name: string): number | undefined {
    const [, year, , month, day, ...rest] = name.match(DAY_AND_TIME) ?? [];
    if (!year) return undefined;
    const half = rest.pop()?.toUpperCase();
    const [hour = 0, ...lesser] = rest.filter(Boolean).map(Number);
    const hourOfDay = half ? (hour % 12) + (half === 'P' ? 12 : 0) : hour;
    return calendarMs([Number(year), Number(month), Number(day), hourOfDay, ...lesser]);
}

function dayFirst(name: string): number | undefined {
    const [, day, month, year, ...time] = name.match(DAY_FIRST) ?? [];
    return year ? calendarMs([year, month, day, ...time].map(Number)) : undefined;
}

/** The date in a name that a phone, a screenshot tool or a messenger gave. */
export function dateInName(fileName: string): NamedDate | undefined {
    const name = fileName.replace(/^.*[/\\]/s, '').replace(RANDOM, ' ');
    const clock = dayAndTime(name) ?? dayFirst(name);
    if (clock !== undefined) {
        const stamp = NAMED_IN_UTC.test(name) ? { utc: clock } : { local: clock };
        return { stamp, isWholeDay: false };
    }
    const [, seconds, ms = 0] = name.match(UNIX_TIME) ?? [];
    if (seconds) return { stamp: { utc: Number(seconds) * 1000 + Number(ms) }, isWholeDay: false };

    const [, year, , month, day] = name.match(DAY_ALONE) ?? [];
    const start = year ? calendarMs([year, month, day].map(Number)) : undefined;
    if (start === undefined) return undefined;
    return { stamp: { local: start + 12 * HOUR_MS }, isWholeDay: true };
}
