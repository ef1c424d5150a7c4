import sharp from 'sharp';
import { DESKTOP } from '../testing/browser';
import { fingersOn, type Spot } from '../testing/fingers';
import { makeJpeg } from '../testing/pictures';
import { expect, test } from './fixtures';

test('Acceptance 8: the marker of a photo with GPS shows that photo', async ({
    page,
    gallery,
    member,
    baseURL,
}) => {
    const requests: string[] = [];
    page.on('request', (request) => requests.push(request.url()));
    await member.api.upload(await makeJpeg(), { fileName: 'nowhere.jpg' });
    await page.goto('/map');
    await expect(page.getByText('No photos with location')).toBeVisible();
    expect(requests.filter((url) => url.includes('world'))).toEqual([]);

    const IFD3 = {
        GPSLatitudeRef: 'N',
        GPSLatitude: '38/1 43/1 20/1',
        GPSLongitudeRef: 'W',
        GPSLongitude: '9/1 8/1 21/1',
    };
    const photo = await sharp(await makeJpeg())
        .withExif({ IFD3 })
        .toBuffer();
    const { id } = await member.api.upload(photo, { fileName: 'lisbon.jpg' });
    await gallery.jobsDone();
    await page.reload();
    await expect(page.locator('svg text', { hasText: 'Portugal' })).toBeVisible();
    await page.getByRole('button', { name: '1 item here' }).tap();
    const tiles = page.getByRole('button', { name: /^Photo, .*Lisbon/ });
    await expect(tiles.locator('img')).toHaveAttribute('src', new RegExp(id));

    await tiles.tap();
    await page.getByRole('button', { name: 'Info' }).tap();
    await page.getByRole('button', { name: 'Show on the map' }).tap();
    await expect(page).toHaveURL(/\/map\?latitude=38\.72/);
    await expect(page.getByRole('button', { name: '1 item here' })).toBeVisible();
    expect(
        requests.filter((url) => !url.includes(String(baseURL)) && !url.startsWith('data:'))
    ).toEqual([]);
});

test('the map pinches and pans by touch', async ({ page, gallery, member }) => {
    await gallery.seed(
        member,
        [-17, -17.3].map((latitude) => ({ latitude, longitude: 179.99 }))
    );
    await page.goto('/map');
    await expect(page.getByRole('button', { name: '2 items here' })).toBeVisible();
    const fingers = await fingersOn(page);
    async function slide(from: Spot[], to: Spot[]): Promise<void> {
        await fingers.down(...from);
        await fingers.move(to, 10);
        await fingers.up();
    }
    const apart = (by: number): Spot[] => [-1, 1].map((side) => [195 + side * by, 454]);
    await slide(apart(10), apart(180));
    const markers = page.getByRole('button', { name: '1 item here' });
    await expect(markers).toHaveCount(2);
    // The place between the fingers has stayed there.
    const boxes = await Promise.all((await markers.all()).map((each) => each.boundingBox()));
    const middle = boxes.reduce((sum, box) => sum + (box ? box.y + box.height / 2 : 0), 0) / 2;
    expect(Math.abs(middle - 454)).toBeLessThan(15);
    const left = async () => (await markers.first().boundingBox())?.x ?? 0;
    const before = await left();
    await slide([[330, 250]], [[210, 250]]);
    await expect.poll(left).toBeLessThan(before - 80);
});

test.describe('at a desk', () => {
    test.use(DESKTOP);

    test('a cluster across the date line counts what its grid holds, under any filter', async ({
        page,
        gallery,
        member,
    }) => {
        await gallery.seed(member, [
            { latitude: -16.8, longitude: 179.9, takenAt: '2024-03-06T10:00:00' },
            { latitude: -16.9, longitude: -179.9, takenAt: '2024-03-05T23:59:00' },
            { latitude: -16.9, longitude: 179.95, takenAt: '2019-01-01T10:00:00' },
        ]);
        const button = (name: string | RegExp) => page.getByRole('button', { name });
        await page.goto('/map');
        const marker = button('3 items here');
        await marker.hover();
        const before = await marker.boundingBox();
        await page.mouse.down();
        await page.mouse.move(400, 300, { steps: 8 });
        await page.mouse.up();
        await expect
            .poll(async () => (await marker.boundingBox())?.x)
            .toBeLessThan((before?.x ?? 0) - 150);
        await marker.hover();
        await page.mouse.wheel(0, -1000);
        await expect(button('1 item here')).toHaveCount(3);

        await button('Dates').click();
        await button(/^From/).click();
        await page.getByLabel('Type a date').fill('2024');
        await page.keyboard.press('Enter');
        await button('Use these dates').click();
        await button('2 items here').click();
        await expect(button(/^Photo, /)).toHaveCount(2);
        await page.goBack();
        await button('Favorites').click();
        await expect(page.getByText('No photos with location')).toBeVisible();
    });
});
