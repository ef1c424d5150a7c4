import { readFile } from 'node:fs/promises';
import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import swagger from '@fastify/swagger';
import type { Caller } from '@gallery/api';
import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import type { Context } from '../context';
import { currentVersion } from '../database/version';
import { VERSION } from '../package';
import { Problem, reasonOf } from '../problem';
import { answerError } from './errors';

export type App = FastifyInstance;

export interface SignedInUser {
    id: string;
    isAdmin: boolean;
    tokenHash: string;
}

declare module 'fastify' {
    interface FastifyContextConfig {
        /** Unset, it is `member` under `/api/`, so that a forgotten route is closed. */
        caller?: Caller;
    }
    interface FastifyRequest {
        /** Not set on routes that anyone may call. */
        user: SignedInUser;
    }
}

const MAX_JSON_BYTES = 4 * 2 ** 20;

/** Frees the sockets of clients that vanished without a word, as phones do. */
const SILENCE_MS = 10 * 60_000;

const readPem = (path: string): Promise<Buffer> =>
    readFile(path).catch((error) => {
        throw new Problem(`Cannot read ${path}: ${reasonOf(error)}`);
    });

export async function createApp({ log, config, db }: Context): Promise<App> {
    const { https } = config;
    const app = Fastify({
        ...(https && { https: { cert: await readPem(https.cert), key: await readPem(https.key) } }),
        trustProxy: config.trustedProxies,
        connectionTimeout: SILENCE_MS,
        loggerInstance: log as FastifyBaseLogger,
        // Paths hold link keys, which are secrets.
        logController: new LogController({ disableRequestLogging: true }),
        bodyLimit: MAX_JSON_BYTES,
        forceCloseConnections: true,
    });
    app.setValidatorCompiler(validatorCompiler);
    // Checking large answers against their schema would halve the speed; the contract tests do it.
    app.setSerializerCompiler(() => JSON.stringify);
    app.setErrorHandler(answerError);
    app.decorateRequest('user');
    await app.register(cookie, { hook: false });
    await app.register(compress, {
        encodings: ['gzip'],
        zlibOptions: { level: 1 },
        globalDecompression: false,
    });
    await app.register(swagger, {
        transform: jsonSchemaTransform,
        openapi: {
            openapi: '3.1.0',
            info: { title: 'Gallery', version: VERSION },
            components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
            security: [{ session: [] }],
        },
    });
    app.get(
        '/api/openapi.json',
        { config: { caller: 'anyone' }, schema: { summary: 'Describe the API', security: [] } },
        async () => app.swagger()
    );
    app.get(
        '/api/health',
        {
            config: { caller: 'anyone' },
            schema: { summary: 'Answer 200 while the database does', security: [] },
        },
        async () => currentVersion(db.read).then(() => ({ isHealthy: true }))
    );
    return app;
}
