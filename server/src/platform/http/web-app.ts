import fastifyStatic from '@fastify/static';
import { notFound } from '@gallery/api';
import { packagePath } from '../package';
import type { App } from './app';

/** Serves the app's web build. Every path that is not a file or an API call is one of its screens. */
export async function serveWebApp(app: App): Promise<void> {
    await app.register(fastifyStatic, {
        root: packagePath('dist', 'web'),
        preCompressed: true,
        suppressWarning: true,
    });
    app.setNotFoundHandler((request, reply) => {
        const isScreen =
            request.method === 'GET' &&
            !request.url.startsWith('/api/') &&
            request.headers.accept?.includes('text/html');
        if (!isScreen) throw notFound('Page');
        return reply.sendFile('index.html');
    });
}
