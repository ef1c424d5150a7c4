import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { connectTo, signIn } from './accounts';
import { ADMIN, createSandbox } from './environment';
import { assertNothingLost, keepUploading, type Ledger, untilMore } from './ledger';
import { gallery, spawnServer } from './process';

/** Kills the server in mid-import, once after each delay. Gives the number of acknowledged photos. */
export async function surviveKills(delaysMs: number[]): Promise<number> {
    const sandbox = await createSandbox();
    const ledger: Ledger = new Map();
    let server = await spawnServer(sandbox);
    try {
        const { token } = await signIn(server.url, ADMIN);
        for (const delayMs of delaysMs) {
            const client = connectTo(server.url)(() => token);
            const stopUploading = keepUploading(ledger, () => client, 60);
            await untilMore(ledger, 1);
            await sleep(delayMs);
            await Promise.all([server.stop('SIGKILL'), stopUploading()]);
            server = await spawnServer(sandbox);
        }
        await assertNothingLost(ledger, await signIn(server.url, ADMIN));
        const check = await gallery(['check', '--data', sandbox.dataDir], sandbox.env);
        assert.equal(check.code, 0, check.output);
        return ledger.size;
    } finally {
        await server.stop();
        await sandbox.remove();
    }
}
