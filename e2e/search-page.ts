import type { Page } from '@playwright/test';

/** The parts of the Search tab. Other tabs stay in the page behind it. */
export function searchOn(page: Page) {
    const button = (name: string | RegExp) =>
        page.getByRole('button', { name, exact: typeof name === 'string' });
    return {
        button,
        box: page.getByRole('searchbox'),
        sheet: page.getByRole('dialog'),
        tiles: page.getByRole('button', { name: /^(Photo|Video), / }),
        tile: (id: string) => page.getByTestId(`tile-${id}`).filter({ visible: true }),
        says: (text: string | RegExp) => page.getByText(text, { exact: true }),
    };
}
