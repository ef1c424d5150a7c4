import type { Run } from '../model/day-index';
import { cellsBetween } from '../model/layout';
import { range } from '../model/numbers';
import { coverOf } from '../model/outline';
import { pagesOf } from '../model/tile-list';
import type { GridState, Scene } from './state';

/** A browser has six connections to a host, and the pictures need some of them. */
const MOST_AT_ONCE = 4;
const RETRY_MS = 3000;

/** A place that is shown with its colours does not flash grey, which is worth waiting this long. */
export const PATIENCE_MS = 60;

export const pause = (ms: number): Promise<void> =>
    new Promise((resolve) => setTimeout(resolve, ms));

/** The cover of a day with this few photos comes in a page, which brings its neighbours' too. */
const FEW_PHOTOS = 40;

/** What must be loaded to draw a stretch of the page. */
export function runsToDraw({ layout, keptPhoto }: Scene, from: number, to: number): Run[] {
    const cells = cellsBetween(layout, from, to);
    if (layout.outline.level === 'days') return pagesOf(cells);
    return range(cells.from, cells.to).flatMap((cell) => {
        const photo = coverOf(layout.outline, cell, keptPhoto);
        const cover = { from: photo, to: photo + 1 };
        const whole = layout.outline.runOf(cell);
        return whole.to - whole.from <= FEW_PHOTOS ? pagesOf(cover) : [cover];
    });
}

export interface Loading {
    /** Keeps what is in and near the viewport loaded, until the returned function is called. */
    follow(): () => void;
    /** Loads a viewport that is about to be shown, but gives up waiting after a moment. */
    ahead(top: number): Promise<unknown>;
}

export function createLoading({ scene, sight }: GridState): Loading {
    const underWay = new Set<string>();
    let isFollowing = false;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    function retryLater(): void {
        retryTimer ??= setTimeout(() => {
            retryTimer = undefined;
            loadNear();
        }, RETRY_MS);
    }

    async function start(run: Run): Promise<void> {
        const { list } = scene.getState();
        const key = `${run.from}-${run.to}`;
        if (list.has(run) || underWay.has(key) || underWay.size >= MOST_AT_ONCE) return;
        underWay.add(key);
        await list.load(run).catch(() => isFollowing && retryLater());
        underWay.delete(key);
        const now = scene.getState();
        const isShown =
            !now.drawn ||
            runsToDraw(now, now.drawn.from, now.drawn.to).some(({ from }) => from === run.from);
        if (isShown) scene.setState({ loads: now.loads + 1 });
        else loadNear();
    }

    function loadNear(): void {
        const now = scene.getState();
        if (!isFollowing || retryTimer || now.isHurried) return;
        const { top } = sight.getState();
        const { height } = now.frame;
        const reach = now.layout.outline.level === 'days' ? 3 * height : height / 2;
        for (const run of runsToDraw(now, top, top + height)) void start(run);
        if (now.drawn) return;
        for (const run of runsToDraw(now, top - reach, top + height + reach)) void start(run);
    }

    return {
        follow() {
            // The scene and the sight change one after the other; only their outcome matters.
            const soon = (): void => queueMicrotask(loadNear);
            const stops = [scene.subscribe(soon), sight.subscribe(soon)];
            isFollowing = true;
            soon();
            return () => {
                isFollowing = false;
                clearTimeout(retryTimer);
                retryTimer = undefined;
                for (const stop of stops) stop();
            };
        },
        ahead(top) {
            const now = scene.getState();
            const runs = runsToDraw(now, top, top + now.frame.height);
            return Promise.race([Promise.all(runs.map(start)), pause(PATIENCE_MS)]);
        },
    };
}
