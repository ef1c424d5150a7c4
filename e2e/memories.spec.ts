import { makeJpeg } from '../testing/pictures';
import { expect, test } from './fixtures';

test.use({ timezoneId: 'Pacific/Auckland' });

test('Acceptance 9: a photo of this day a year ago shows as a card, and plays as a story', async ({
    page,
    gallery,
    member,
}) => {
    const button = (name: string | RegExp) => page.getByRole('button', { name });
    for (const takenAt of ['2025-03-05T00:10:00', '2025-03-05T23:50:00', '2019-03-04T12:00:00']) {
        await member.api.upload(await makeJpeg({ takenAt }), { fileName: 'photo.jpg' });
    }
    await gallery.jobsDone();
    // In Auckland it is already the 5th.
    await page.clock.install({ time: '2026-03-04T20:00:00Z' });
    await page.goto('/');
    await expect(button(/ ago$/)).toHaveText(['1 year ago']);

    await button('1 year ago').click();
    await expect(page.getByText('5 March 2025 · 1 of 2')).toBeVisible();
    await button('Pause').click();
    await page.clock.fastForward(30_000);
    await button('Play').click();
    await expect(page.getByText('1 of 2')).toBeVisible();
    await expect(async () => {
        await page.clock.fastForward(2000);
        expect(await page.getByText('2 of 2').isVisible()).toBe(true);
    }).toPass({ intervals: [50] });
    await button('Next').click();
    await expect(button('1 year ago')).toBeVisible();

    await page.clock.fastForward('24:00:00');
    await expect(button(/ ago$/)).toHaveCount(0);
});
