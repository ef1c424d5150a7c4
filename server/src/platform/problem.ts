/** Something that the person at the terminal can mend. It is printed without a stack trace. */
export class Problem extends Error {}

export const reasonOf = (error: unknown): string =>
    error instanceof Error ? error.message : String(error);

export const errorCode = (error: unknown): string | undefined =>
    (error as NodeJS.ErrnoException | undefined)?.code;
