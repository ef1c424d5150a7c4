import { ApiError } from '@gallery/api';

export const isOffline = (error: unknown): boolean =>
    error instanceof ApiError && error.code === 'unreachable';

/** What to tell the user about a failed call. */
export function messageOf(error: unknown): string {
    if (isOffline(error)) return 'Offline';
    return error instanceof Error ? error.message : 'Something went wrong';
}
