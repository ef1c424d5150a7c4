import type { Page } from '@playwright/test';

export type Spot = [x: number, y: number];

export interface Fingers {
    down(...spots: Spot[]): Promise<void>;
    /** In equal steps, from where the fingers are. */
    move(spots: Spot[], steps?: number): Promise<void>;
    up(): Promise<void>;
}

/** Real touches, which Playwright's own API offers only as taps. */
export async function fingersOn(page: Page): Promise<Fingers> {
    const session = await page.context().newCDPSession(page);
    let held: Spot[] = [];
    async function send(type: 'touchStart' | 'touchMove' | 'touchEnd', spots: Spot[]) {
        held = spots;
        const touchPoints = spots.map(([x, y], id) => ({ x, y, id }));
        await session.send('Input.dispatchTouchEvent', { type, touchPoints });
    }
    return {
        down: (...spots) => send('touchStart', spots),
        up: () => send('touchEnd', []),
        async move(spots, steps = 1) {
            const from = held;
            for (let step = 1; step <= steps; step++) {
                const part = (start: number, end: number): number =>
                    start + ((end - start) * step) / steps;
                const next = spots.map(([x, y], at): Spot => {
                    const [startX, startY] = from[at] ?? [x, y];
                    return [part(startX, x), part(startY, y)];
                });
                await send('touchMove', next);
            }
        },
    };
}
