import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

export const exec = promisify(execFile);

export const onPath = (program: string): string | undefined =>
    (process.env.PATH ?? '')
        .split(delimiter)
        .map((folder) => join(folder, program))
        .find(existsSync);

export async function freePort(): Promise<number> {
    const server = createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    const { port } = server.address() as AddressInfo;
    await once(server.close(), 'close');
    return port;
}
