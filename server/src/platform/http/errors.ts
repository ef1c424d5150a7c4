import { ApiError, invalid, notFound } from '@gallery/api';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { diskFull, isDiskFull, isOutage } from '../outage';

function toApiError(error: FastifyError): ApiError {
    if (error instanceof ApiError) return error;
    // An id of the wrong form names nothing, like any unknown one.
    if (error.validationContext === 'params') return notFound('Page');
    if (error.validation) {
        const [issue] = error.validation;
        const field = issue?.instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
        return invalid(`${field}: ${issue?.message}`);
    }
    if (isDiskFull(error)) return diskFull();
    if (isOutage(error)) {
        return new ApiError(503, 'unavailable', 'The server cannot reach its storage just now');
    }
    if (error.statusCode && error.statusCode < 500) {
        return new ApiError(error.statusCode, 'invalid', error.message);
    }
    return new ApiError(500, 'internal', 'Something went wrong on the server. Its log says what');
}

export function answerError(
    error: FastifyError,
    request: FastifyRequest,
    reply: FastifyReply
): void {
    const { status, code, message } = toApiError(error);
    if (status >= 500 && !request.raw.readableAborted) {
        request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
    }
    reply
        .code(status)
        .type('application/json')
        .header('cache-control', 'no-store')
        .send({ code, message });
}
