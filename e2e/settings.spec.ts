import { signIn } from '../testing/accounts';
import { expect, signInAs, test } from './fixtures';

test('an admin manages users and jobs, and signs out', async ({ page, gallery }) => {
    const root = { name: 'Root', email: 'root@example.com', password: 'open sesame' };
    await gallery.admin.api.admin.createUser({ ...root, isAdmin: true });
    await signInAs(page, gallery, await signIn(gallery.url, root));
    const button = (name) => page.getByRole('button', { name });

    await page.goto('/settings');
    await button('Users').click();
    await expect(page.getByText(/free on the server's disk/)).toBeVisible();
    await button('Add user').click();
    await expect(page.getByRole('dialog')).toBeFocused();
    await page.keyboard.press('Escape');
    await expect(button('Add user')).toBeFocused();
    await button('Add user').click();
    await page.getByLabel('Name', { exact: true }).fill('<b>Cleo</b>');
    await page.getByLabel('E-mail').fill('cleo@example.com');
    await page.getByLabel('Password', { exact: true }).fill('open sesame');
    await button('Create user').click();

    await button(/<b>Cleo<\/b>/).click();
    await button('Reset password').click();
    await page.getByLabel('New password').fill('another one');
    await button('Save').click();
    await expect(page.getByText('Password reset')).toBeVisible();
    await signIn(gallery.url, { email: 'cleo@example.com', password: 'another one' });

    await button(/cleo@example/).click();
    await button('Delete user').click();
    await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
    await expect(page.getByText('cleo@example.com')).toBeHidden();

    await page.goBack();
    await button('Jobs').click();
    await expect(page.getByText('Smart search · Off')).toBeVisible();
    const thumbnails = page.getByRole('group', { name: 'Thumbnails' });
    await thumbnails.getByRole('button', { name: 'Run missing' }).click();
    await expect(thumbnails.getByLabel('Failed: 0')).toBeVisible();

    await page.goBack();
    await button('Sign out').click();
    await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
    await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
    expect(await page.context().cookies()).toEqual([]);
});
