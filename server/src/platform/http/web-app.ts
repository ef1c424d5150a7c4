import fastifyStatic from '@fastify/static';
import { notFound } from '@gallery/api';
import { packagePath } from '../package';
import type { App } from './app';

/** The page runs only its own script, and can reach no other host. */
const PAGE_HEADERS = {
    'content-security-policy': [
        "default-src 'self'",
        "img-src 'self' blob: data:",
        "media-src 'self' blob:",
        // React Native for the web writes its styles into the page.
        "style-src 'self' 'unsafe-inline'",
        "object-src 'none'",
        "base-uri 'none'",
        "frame-ancestors 'none'",
    ].join('; '),
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'same-origin',
};

const hasHashInName = (path: string): boolean => /[.-][0-9a-f]{32}[.@]/.test(path);

function cachingOf(path: string): string {
    if (hasHashInName(path)) return 'max-age=31536000, immutable';
    // A browser looks for the icon at each change of the address, which scrolling makes.
    return path.endsWith('favicon.ico') ? 'max-age=86400' : 'no-cache';
}

/** Serves the app's web build. Every path that is not a file or an API call is one of its screens. */
export async function serveWebApp(app: App): Promise<void> {
    await app.register(fastifyStatic, {
        root: packagePath('dist', 'web'),
        preCompressed: true,
        suppressWarning: true,
        cacheControl: false,
        setHeaders: (reply, path) =>
            reply.headers({
                ...PAGE_HEADERS,
                'cache-control': cachingOf(path),
            }),
    });
    app.setNotFoundHandler((request, reply) => {
        const isScreen =
            ['GET', 'HEAD'].includes(request.method) &&
            !request.url.startsWith('/api/') &&
            request.headers.accept?.includes('text/html');
        if (!isScreen) throw notFound('Page');
        return reply.sendFile('index.html');
    });
}
