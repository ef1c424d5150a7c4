import { expect, test } from './fixtures';

test('a browser explains that background backup needs the phone app', async ({ page, member }) => {
    await page.goto('/settings');
    await expect(page.getByText(member.email)).toBeVisible();
    await page.getByRole('button', { name: 'Backup Status' }).click();
    await expect(page.getByText('Background backup needs the phone app')).toBeVisible();
});
