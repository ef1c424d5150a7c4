import { clamp } from './numbers';

/*
 * A million photos make a page of 50 million points, which no scroll view can hold. The scroll
 * view holds a window on that page instead: it shows the page's `origin + offset`. Changing the
 * origin moves the picture without scrolling, so it is exact and does not stop a fling.
 */

/**
 * FlashList cannot be told heights, and takes an item that it has not seen to be 200 high. Its
 * items are therefore bands of the window of just that height, and its every estimate is right.
 */
export const BAND = 200;

/** Android places views by 32-bit floats, which are still exact to a sixteenth of a pixel here. */
const WINDOW = 1200 * BAND;

export interface Placement {
    origin: number;
    offset: number;
}

export interface Extent {
    page: number;
    viewport: number;
}

export const windowHeight = ({ page, viewport }: Extent): number =>
    clamp(page, Math.max(viewport, BAND), WINDOW);

export const lastTop = ({ page, viewport }: Extent): number => Math.max(0, page - viewport);

const lastOrigin = ({ page }: Extent): number => Math.max(0, page - WINDOW);

/** Whether scrolling either way reaches the page's own end, or can go on for `room` points. */
export function hasRoom(extent: Extent, { origin, offset }: Placement, room = WINDOW / 4): boolean {
    const below = windowHeight(extent) - extent.viewport - offset;
    const isAboveFine = origin === 0 || (origin > 0 && offset >= room);
    const last = lastOrigin(extent);
    return isAboveFine && (origin === last || (origin < last && below >= room));
}

/** Shows the page from `top`: by scrolling if that is near, else if it can without scrolling. */
export function place(extent: Extent, top: number, now: Placement): Placement {
    const y = clamp(top, 0, lastTop(extent));
    const scrolled = { origin: now.origin, offset: y - now.origin };
    const unscrolled = { origin: y - now.offset, offset: now.offset };
    const isNear = Math.abs(scrolled.offset - now.offset) < extent.viewport;
    const origin = clamp(Math.round(y - WINDOW / 2), 0, lastOrigin(extent));
    const kept = isNear ? scrolled : unscrolled;
    return hasRoom(extent, kept) ? kept : { origin, offset: y - origin };
}
