import { z } from 'zod';

export const errorBody = z.object({ code: z.string(), message: z.string() });

/** A refusal, as the server throws it and the client receives it. Status 0 means no answer. */
export class ApiError extends Error {
    constructor(
        readonly status: number,
        readonly code: string,
        message: string
    ) {
        super(message);
        this.name = 'ApiError';
    }
}

export const invalid = (message: string): ApiError => new ApiError(400, 'invalid', message);

export const signedOut = (): ApiError => new ApiError(401, 'signed_out', 'Please sign in');

export const wrongCredentials = (): ApiError =>
    new ApiError(401, 'wrong_credentials', 'Wrong e-mail or password');

export const forbidden = (message = 'You are not allowed to do that'): ApiError =>
    new ApiError(403, 'forbidden', message);

/** Also for what exists but is hidden from the caller, so that its existence does not leak. */
export const notFound = (what: string): ApiError =>
    new ApiError(404, 'not_found', `${what} not found`);

export const conflict = (message: string): ApiError => new ApiError(409, 'conflict', message);

export const quotaReached = (): ApiError => new ApiError(413, 'quota_reached', 'Quota reached');

export const unreachable = (): ApiError => new ApiError(0, 'unreachable', 'Server not reachable');

export const timedOut = (): ApiError => new ApiError(0, 'timeout', 'The server is taking too long');

/** Reads a refusal, which may come from a proxy in front of the server. */
export function refusal(status: number, body: unknown): ApiError {
    const parsed = errorBody.safeParse(body);
    if (parsed.success) return new ApiError(status, parsed.data.code, parsed.data.message);
    if (status === 413) return new ApiError(413, 'proxy_limit', quotaReached().message);
    if (status >= 502 && status <= 504) return unreachable();
    return new ApiError(status, 'unexpected', `The server answered with status ${status}`);
}

export const reasonOf = (error: unknown): string =>
    error instanceof Error ? error.message : String(error);
