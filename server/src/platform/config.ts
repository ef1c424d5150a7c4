import { join, resolve } from 'node:path';
import envPaths from 'env-paths';

export const DEFAULT_PORT = 2380;

/** `api` answers requests, `worker` runs jobs, and `all` does both. */
export type Role = 'all' | 'api' | 'worker';

export interface Config {
    dataDir: string;
    port: number;
    host: string;
    role: Role;
    logLevel: string;
    publicUrl?: string;
    databaseUrl?: string;
    firstAdmin?: { email: string; password: string };
    modelsDir: string;
    /** Unset means the default, which may step down to a smaller model. */
    searchModel?: string;
    faceModel?: string;
}

export interface Flags {
    data?: string;
    port?: number;
    host?: string;
    role?: Role;
}

const userFolders = envPaths('gallery', { suffix: '' });

export function readConfig(flags: Flags, env: NodeJS.ProcessEnv = process.env): Config {
    const setting = (name: string): string | undefined => env[`GALLERY_${name}`] || undefined;
    const email = setting('ADMIN_EMAIL');
    const password = setting('ADMIN_PASSWORD');
    return {
        dataDir: resolve(flags.data ?? userFolders.data),
        port: flags.port ?? DEFAULT_PORT,
        host: flags.host ?? '127.0.0.1',
        role: flags.role ?? 'all',
        logLevel: setting('LOG_LEVEL') ?? 'info',
        publicUrl: setting('PUBLIC_URL')?.replace(/\/+$/, ''),
        databaseUrl: setting('DATABASE_URL'),
        firstAdmin:
            email || password ? { email: email ?? '', password: password ?? '' } : undefined,
        modelsDir: resolve(setting('MODELS') ?? join(userFolders.cache, 'models')),
        searchModel: setting('SEARCH_MODEL'),
        faceModel: setting('FACE_MODEL'),
    };
}
