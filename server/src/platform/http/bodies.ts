import { ApiError } from '@gallery/api';
import type { FastifyInstance } from 'fastify';

/** Reads JSON as scripts send it: under any type or none, and empty where a call takes no body. */
export function acceptJsonBodies(app: FastifyInstance): void {
    const parse = app.getDefaultJsonParser('error', 'error');
    const asText = { parseAs: 'string' } as const;
    app.removeAllContentTypeParsers();
    app.addContentTypeParser<string>('application/json', asText, (request, text, done) =>
        text === '' ? done(null) : parse(request, text, done)
    );
    app.addContentTypeParser<string>('*', asText, (request, text, done) => {
        if (text === '') return done(null);
        // Any site's page may send the other types unasked, and a browser always names that page.
        if (!request.headers.origin) return parse(request, text, done);
        done(new ApiError(415, 'invalid', 'Send the body as application/json'));
    });
}

/** For the routes of `scope`, the body is a file, whatever type the client calls it. */
export function leaveBodiesUnread(scope: FastifyInstance): void {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', (_request, _body, done) => done(null));
}
