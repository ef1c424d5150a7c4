import { z } from 'zod';

/** The most ids that one call takes. Larger selections are sent as a filter, or in several calls. */
export const MAX_IDS = 20_000;

export const id = z.uuid();
export const ids = z.array(id).max(MAX_IDS);

/** Text that a user wrote. NUL is refused because PostgreSQL cannot store it. */
export const userText = (maxLength: number) =>
    z
        .string()
        .max(maxLength, `Use ${maxLength} characters or fewer`)
        .refine((text) => !text.includes('\0'), 'Remove the NUL character');

export const title = z.string().trim().min(1, 'Enter a name').pipe(userText(100));

/** A calendar day by the photo's own wall clock: `2024-03-05`. */
export const day = z.iso.date();

/** A wall clock with no zone: `2019-03-21T11:04:22`. */
export const wallClock = z.iso
    .datetime({ local: true, precision: 0 })
    .refine((text) => !text.endsWith('Z'), 'Give the local time, without a zone');

/** A moment: ISO 8601 with `Z` or an offset. */
export const instant = z.iso.datetime({ offset: true });

export const checksum = z
    .string()
    .regex(/^[0-9a-fA-F]{40}$/, 'A checksum is a SHA-1 in hex')
    .toLowerCase();
