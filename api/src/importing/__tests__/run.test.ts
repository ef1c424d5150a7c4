import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { quotaReached, unreachable } from '../../errors';
import { addFakeUser, createFakeServer, startFakeSession } from '../../fake';
import { type ImportFile, importFiles, newReport } from '..';

const file = (name: string, content = name): ImportFile => ({
    folder: 'in',
    name,
    byteSize: content.length,
    createdAt: new Date(2020, 0, 1),
    bytes: async () => Buffer.from(content),
    checksum: async () => createHash('sha1').update(content).digest('hex'),
    body: async () => Buffer.from(content),
});

function setUp() {
    const server = createFakeServer();
    const user = addFakeUser(server.world, {
        name: 'Anna',
        email: 'anna@home',
        password: 'sesame',
    });
    const { token } = startFakeSession(server.world, user);
    async function run(files: ImportFile[]) {
        const report = newReport();
        await importFiles(server.client({ token: () => token }), files, report, {
            retryAfterMs: [0],
        });
        return report;
    }
    return { ...server, run };
}

const photos = Array.from({ length: 20 }, (_, index) => file(`${index}.jpg`));

test('a run that was cut between a photo and its sidecar is finished by the next', async () => {
    const { world, failures, run } = setUp();
    const json = JSON.stringify({ photoTakenTime: { timestamp: '1696573800' }, favorited: true });
    const files = [file('a.jpg'), file('a.jpg.json', json)];
    failures.set('assets.attachSidecar', unreachable()).set('accounts.ping', unreachable());
    expect(await run(files)).toMatchObject({ stoppedBy: 'Server not reachable', doneFiles: 0 });
    failures.clear();
    expect(await run(files)).toMatchObject({ added: 0, held: 1, doneBytes: 5 });
    expect(world.assets).toMatchObject([{ isFavorite: true }]);
});

test('a full quota stops the run, while a connection that breaks costs only its file', async () => {
    const { failures, run } = setUp();
    failures.set('upload', quotaReached());
    expect(await run(photos)).toMatchObject({ stoppedBy: 'Quota reached', failed: [] });
    failures.set('upload', unreachable());
    const report = await run(photos);
    expect(report.stoppedBy).toBeUndefined();
    expect(report.failed).toHaveLength(photos.length);
});
