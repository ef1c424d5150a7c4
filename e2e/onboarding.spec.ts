import { createSandbox } from '../testing/environment';
import { spawnServer } from '../testing/process';
import { expect, test } from './fixtures';

test('Acceptance 1: connect to a server, and sign in', async ({ page, gallery, baseURL }) => {
    const anna = await gallery.addAccount();
    await page.goto('/library');
    await page.getByRole('button', { name: 'Change server' }).click();
    await page.getByLabel('Server URL').fill('https://wrong.invalid');
    await page.getByRole('button', { name: 'Connect' }).click();
    await expect(page.getByText('Server not reachable')).toBeVisible();

    await page.getByLabel('Server URL').fill(baseURL);
    await page.getByRole('button', { name: 'Connect' }).click();
    const { version } = await anna.api.accounts.ping();
    await expect(page.getByText(`Version ${version}`)).toBeVisible();
    await expect(page.getByText('This link is not encrypted')).toBeVisible();

    await page.getByLabel('E-mail').fill(anna.email.toUpperCase());
    await page.getByLabel('Password').fill('not it');
    await page.getByLabel('Password').press('Enter');
    await expect(page.getByText('Wrong e-mail or password')).toBeVisible();

    await page.getByLabel('Password').fill(anna.password);
    await page.getByRole('button', { name: 'Sign in' }).click();
    await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
    await page.reload();
    await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
    expect(await page.evaluate(() => document.cookie + JSON.stringify(localStorage))).not.toMatch(
        /gallery_|token/
    );
});

test('the printed link makes the first admin, once', async ({ page }) => {
    const sandbox = await createSandbox(
        { GALLERY_ADMIN_EMAIL: '', GALLERY_ADMIN_PASSWORD: '' },
        ''
    );
    const server = await spawnServer(sandbox);
    try {
        await page.goto(server.url);
        await expect(page.getByText('Open the set-up link')).toBeVisible();

        const [link] = server.output().match(/http\S+setup\S+/);
        await page.goto(link);
        await page.getByLabel('Name').fill('Anna');
        await page.getByLabel('E-mail').fill('anna@example.com');
        await page.getByLabel('Password').fill('short');
        await page.getByRole('button', { name: 'Create account' }).click();
        await expect(page.getByText('Use at least 6 characters')).toBeVisible();
        await page.getByLabel('Password').fill('long enough');
        await page.getByRole('button', { name: 'Create account' }).click();
        await expect(page.getByRole('tab', { name: 'Timeline' })).toBeVisible();
        expect(page.url()).not.toContain('key');

        await page.context().clearCookies();
        await page.goto(link);
        await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
    } finally {
        await server.stop();
        await sandbox.remove();
    }
});
