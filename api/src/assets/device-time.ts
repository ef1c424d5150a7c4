import { z } from 'zod';

const DATE = /(\d{4})-?(\d\d)-?(\d\d)/;
const TIME = /(\d\d):?(\d\d)(?::?(\d\d)(?:[.,](\d{1,9}))?)?/;
/** In a query, an unescaped `+` arrives as a space. */
const OFFSET = /(Z)|([+ -])(\d\d)(?::?(\d\d))?/;
const ISO_8601 = new RegExp(`^${DATE.source}(?:[T ]${TIME.source}(?:${OFFSET.source})?)?$`, 'i');

function spelledOut(text: string): string | undefined {
    if (text === '') return undefined;
    const parts = text.match(ISO_8601)?.slice(1);
    if (!parts) return text;
    const [year, month, day, hour = '00', minute = '00', second = '00', fraction] = parts;
    const [utc, sign, hours, minutes = '00'] = parts.slice(7);
    const clock = `${hour}:${minute}:${second}${fraction ? `.${fraction}` : ''}`;
    const offset = sign ? `${sign === '-' ? '-' : '+'}${hours}:${minutes}` : '';
    return `${year}-${month}-${day}T${clock}${utc ? 'Z' : offset}`;
}

const error = 'Use ISO 8601, such as 2024-03-05T12:00:00+01:00';

/** A device's wall clock and its offset, in whichever form of ISO 8601 a script's library writes. */
export const deviceTime = z
    .string()
    .transform(spelledOut)
    .pipe(z.iso.datetime({ offset: true, local: true, error }).optional());
