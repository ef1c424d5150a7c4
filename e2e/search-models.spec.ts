import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { writeColourModel } from '../server/src/search/__tests__/colours';
import { jobsDone, signIn } from '../testing/accounts';
import { ADMIN, createSandbox } from '../testing/environment';
import { makeJpeg } from '../testing/pictures';
import { type ServerProcess, spawnServer } from '../testing/process';
import { searchReady } from '../testing/search-model';
import { searchOn } from './search-page';

test('another model indexes again by itself, and none of the old vectors is searched', async ({
    page,
}) => {
    const { box, button, says, tile, tiles } = searchOn(page);
    const sandbox = await createSandbox({}, '');
    const modelsDir = join(sandbox.dataDir, 'models');
    await writeColourModel(modelsDir, 'clip', 1);
    await writeColourModel(modelsDir, 'clip-multilingual', 2, ['rot', 'grün', 'blau']);
    const started: ServerProcess[] = [];
    async function start(model: string, args: string[] = []): Promise<ServerProcess> {
        const env = { ...sandbox.env, GALLERY_MODELS: modelsDir, GALLERY_SEARCH_MODEL: model };
        const server = await spawnServer({ ...sandbox, env }, args);
        started.push(server);
        return server;
    }
    try {
        const english = await start('clip');
        const before = await signIn(english.url, ADMIN);
        const red = await before.api.upload(await makeJpeg({ color: '#f00' }), {
            fileName: '1.jpg',
        });
        await before.api.upload(await makeJpeg({ color: '#00f' }), { fileName: '2.jpg' });
        await jobsDone(before, ['metadata', 'thumbnail', 'smartSearch']);
        await page.request.post(`${english.url}/api/sessions`, { data: ADMIN });
        await page.goto(`${english.url}/search?q=red`);
        await expect(tile(red.id)).toBeVisible();
        await english.stop();

        // Nothing is indexed until a worker starts.
        const { url } = await start('clip-multilingual', ['--role', 'api']);
        const after = await signIn(url, ADMIN);
        await searchReady(after);
        await page.goto(`${url}/search?q=blau`);
        await expect(says('No matches')).toBeVisible();
        await expect(button('Show closest')).toHaveCount(0);

        await start('clip-multilingual', ['--role', 'worker']);
        const found = async () => (await after.api.search.find({ text: 'rot' })).total;
        await expect.poll(found, { timeout: 60_000 }).toBe(1);
        await box.fill('rot');
        await expect(tile(red.id)).toBeVisible();
        await expect(tiles).toHaveCount(1);
    } finally {
        await Promise.all(started.map((server) => server.stop()));
        await sandbox.remove();
    }
});
