import { z } from 'zod';
import { periodName, today } from '@/components/media/model/labels';
import { isMonthFirst, readTypedDate } from '@/components/media/model/typed-date';

/** A year or a month alone stands for its first day, as suits an old scan. */
export function readDay(text: string): string | undefined {
    const period = readTypedDate(text, { today: today(), isMonthFirst });
    return period && `${period}-01-01`.slice(0, 10);
}

/** `14:05`, `14.05.30` or `2:05 pm`, as `14:05:00`. */
function readTime(text: string): string | undefined {
    const match = /^(\d\d?)(?:[:.]([0-5]\d)(?:[:.]([0-5]\d))?)?\s*(?:([ap])\.?m\.?)?$/i.exec(
        text.trim()
    );
    if (!match) return undefined;
    const [, hours, minutes = '00', seconds = '00', half] = match;
    if (Number(hours) > (half ? 12 : 23)) return undefined;
    const hour = half ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
    return `${String(hour).padStart(2, '0')}:${minutes}:${seconds}`;
}

const typed = (read: (text: string) => string | undefined, error: string) =>
    z.string().transform(read).pipe(z.string({ error }));

export const dateForm = z
    .object({
        day: typed(readDay, 'Enter a date, such as 5 March 2024'),
        time: typed(readTime, 'Enter a time, such as 14:05'),
    })
    .transform(({ day, time }) => `${day}T${time}`);

export const dateFields = (wallClock: string): { day: string; time: string } => ({
    day: periodName(wallClock.slice(0, 10)),
    time: wallClock.slice(11),
});

const amount = z
    .string()
    .trim()
    .regex(/^\d{0,5}$/, 'Enter a whole number')
    .transform(Number);

/** Gives seconds. */
export const shiftForm = z
    .object({ days: amount, hours: amount, minutes: amount })
    .transform(({ days, hours, minutes }) => ((days * 24 + hours) * 60 + minutes) * 60)
    .refine((seconds) => seconds > 0, { path: ['hours'], error: 'Enter how far' });
