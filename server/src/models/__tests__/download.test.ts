import { hash, randomBytes } from 'node:crypto';
import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import type { RequestListener } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeEach, expect, test, vi } from 'vitest';
import { mockServer } from '../../../../testing/loopback';
import { CLIP, type Model, modelsFor, SEARCH_MODELS, SMALL } from '../catalogue';
import { downloadModel } from '../download';
import { supplyModel } from '../supply';

const WEIGHTS = randomBytes(300_000);
const log = { info() {}, warn() {} };

const modelNamed = (name: string): Model => ({
    name,
    files: [
        {
            path: 'visual/model.onnx',
            hubPath: 'w.bin',
            repository: `maker/${name}`,
            revision: 'abc',
            bytes: WEIGHTS.length,
            sha256: hash('sha256', WEIGHTS),
        },
    ],
});
const [BIG, LITTLE] = [modelNamed('big'), modelNamed('little')];

let folder: string;
beforeEach(async () => {
    folder = await mkdtemp(join(tmpdir(), 'gallery-models-'));
    for (const name of ['http_proxy', 'https_proxy', 'no_proxy']) {
        vi.stubEnv(name, undefined);
        vi.stubEnv(name.toUpperCase(), undefined);
    }
    return async () => {
        vi.unstubAllEnvs();
        await rm(folder, { recursive: true });
    };
});

const hubThat = async (listener: RequestListener) =>
    vi.stubEnv('HF_ENDPOINT', (await mockServer(listener)).url);
const isWhole = async (...path: string[]) =>
    WEIGHTS.equals(await readFile(join(folder, ...path, 'visual/model.onnx')));

test('follows the redirect to a CDN, and resumes a download that was cut', async () => {
    const ranges: (string | undefined)[] = [];
    let cut = (): void => {};
    const cdn = await mockServer(({ headers: { range } }, response) => {
        ranges.push(range);
        if (range) return response.writeHead(206).end(WEIGHTS.subarray(Number(range.match(/\d+/))));
        response
            .writeHead(200, { 'content-length': WEIGHTS.length })
            .write(WEIGHTS.subarray(0, 100_000));
        cut = () => response.destroy();
    });
    await hubThat(({ url }, response) =>
        response
            .writeHead(url === '/maker/big/resolve/abc/w.bin' ? 302 : 404, { location: cdn.url })
            .end()
    );
    const onProgress = (share: number) => share === 1 / 3 && cut();
    await expect(downloadModel(BIG, folder, { onProgress })).rejects.toThrow();
    expect(await readdir(join(folder, 'visual'))).toEqual(['model.onnx.part']);

    await downloadModel(BIG, folder);
    expect(ranges).toEqual([undefined, 'bytes=100000-']);
    expect(await isWhole()).toBe(true);
});

test('starts again when the hub ignores the range, and two servers may share the folder', async () => {
    await mkdir(join(folder, 'visual'));
    await writeFile(join(folder, 'visual/model.onnx.part'), WEIGHTS.subarray(0, 1000));
    await hubThat((_, response) => response.end(WEIGHTS));
    await Promise.all([downloadModel(BIG, folder), downloadModel(BIG, folder)]);
    expect(await isWhole()).toBe(true);
});

test('keeps nothing that has the wrong checksum', async () => {
    await hubThat((_, response) => response.end(randomBytes(WEIGHTS.length)));
    await expect(downloadModel(BIG, folder)).rejects.toThrow('wrong checksum');
    expect(await readdir(join(folder, 'visual'))).toEqual([]);
});

test.each([401, 403, 404])('steps down when the hub answers %i, and says so', async (status) => {
    await hubThat(({ url }, response) =>
        url?.includes('big') ? response.writeHead(status).end() : response.end(WEIGHTS)
    );
    const supply = supplyModel([BIG, LITTLE], folder, log);
    expect(await supply.start()).toBe(true);
    expect(supply).toMatchObject({
        state: 'ready',
        model: LITTLE,
        notice: expect.stringContaining('refused the model big'),
    });
    expect(await isWhole('little')).toBe(true);

    const alone = supplyModel([BIG], folder, log);
    expect(await alone.start()).toBe(false);
    expect(alone.state).toBe('refused');
});

test('retries any other failure, and takes the files when the owner copies them in', async () => {
    await hubThat((_, response) => response.writeHead(503).end());
    const supply = supplyModel([BIG, LITTLE], folder, log);
    const started = supply.start();
    await expect
        .poll(() => supply.notice)
        .toContain(`copy into ${join(folder, 'big')}: visual/model.onnx`);
    await mkdir(join(folder, 'big/visual'), { recursive: true });
    await writeFile(join(folder, 'big/visual/model.onnx'), 'used as it is');
    expect(await started).toBe(true);
    expect(supply).toMatchObject({ state: 'ready', model: BIG, notice: null });
});

test("goes through HTTPS_PROXY, whose refusal is not the hub's", async () => {
    const [proxy, hub] = [await mockServer(), await mockServer()];
    const tunnels: (string | undefined)[] = [];
    proxy.server.on('connect', ({ url }, socket) => {
        tunnels.push(url);
        socket.end('HTTP/1.1 403 Forbidden\r\n\r\n');
    });
    vi.stubEnv('HTTPS_PROXY', proxy.url).stubEnv('HF_ENDPOINT', hub.url.replace('http', 'https'));
    const supply = supplyModel([BIG, LITTLE], folder, log);
    const started = supply.start();
    await expect.poll(() => supply.notice).toContain('Trying again');
    supply.stop();
    expect(await started).toBe(false);
    expect([tunnels[0], supply.model]).toEqual([new URL(hub.url).host, BIG]);
});

test('only an unset setting may step down', () => {
    const chosen = (value?: string) =>
        modelsFor({ name: 'MODEL', value }, SEARCH_MODELS, [CLIP, SMALL]);
    expect([chosen(), chosen('clip'), chosen('off')]).toEqual([[CLIP, SMALL], [CLIP], []]);
    expect(() => chosen('CLIP2')).toThrow('Use one of: clip, clip-multilingual, small, off');
});
