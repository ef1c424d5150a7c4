import { afterAll, beforeAll } from 'vitest';
import { startServer } from '../server/src/commands/server';
import { readConfig } from '../server/src/platform/config';
import type { Context } from '../server/src/platform/context';
import { type Account, addAccount, jobsDone, signIn } from './accounts';
import { ADMIN, createSandbox, type Sandbox, type Settings } from './environment';

export interface TestServer {
    url: string;
    context: Context;
    sandbox: Sandbox;
    admin: Account;
    addAccount(name?: string): Promise<Account>;
    jobsDone(names?: string[]): Promise<void>;
    stop(): Promise<void>;
}

/** The real server, in this process, on a loopback port. */
export async function startTestServer(sandbox: Sandbox): Promise<TestServer> {
    const config = readConfig({ data: sandbox.dataDir, port: 0 }, sandbox.env);
    const { port, context, stop } = await startServer(config);
    const url = `http://127.0.0.1:${port}`;
    const admin = await signIn(url, ADMIN);
    return {
        url,
        context,
        sandbox,
        admin,
        addAccount: (name) => addAccount(url, admin, name),
        jobsDone: (names) => jobsDone(admin, names),
        stop,
    };
}

/** One server for the tests of a file or a `describe`. Each test takes its own account. */
export function serverForTests(settings?: Settings): TestServer {
    const server = {} as TestServer;
    beforeAll(async () => {
        Object.assign(server, await startTestServer(await createSandbox(settings)));
    });
    afterAll(async () => {
        await server.stop();
        await server.sandbox.remove();
    });
    return server;
}
