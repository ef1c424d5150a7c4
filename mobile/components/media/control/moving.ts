import type { Position } from '@/lib/sync';
import { photoNear, photosOf, positionOf } from '../model/day-index';
import { type Rect, rectOf, sectionOf } from '../model/layout';
import { arrange, firstCellInSight, isAtBeginning } from './arranging';
import type { Loading } from './loading';
import { coverHeight, type GridState, inSight } from './state';
import type { Viewport } from './viewport';

export interface Moving {
    /** Of the first photo in sight, unless that is the list's beginning. */
    position(): Position | undefined;
    toPosition(position: Position): void;
    /** A day, a month or a year. If it has no photos, the next older ones are shown. */
    toPeriod(period: string): void;
    /** Scrolls just far enough to show the whole cell. */
    revealCell(cell: number): void;
    centrePhoto(photo: number): void;
    /** Centres a photo if it is hardly in sight, and gives its place in the viewport. */
    revealPhoto(photo: number): Rect;
    /** For the scrubber: as often as it likes, and once more with `isLast`. */
    scrub(top: number, isLast: boolean): void;
}

/** A scrub waits this long for a place's colours before it shows the place without them. */
const PATIENCE_MS = 50;

/** Leaps that follow each other more quickly than this are drawn without pictures. */
const HURRY_MS = 110;

export function createMoving(state: GridState, viewport: Viewport, loading: Loading): Moving {
    const { scene, sight } = state;
    let wanted: number | undefined;
    let isWaiting = false;
    let leapedAt = 0;
    let calmTimer: ReturnType<typeof setTimeout> | undefined;

    /** A jump is the moment to drop a short first row that an earlier zoom or change left. */
    function toPhoto(photo: number): void {
        const { change } = arrange(state, { focus: undefined });
        const layout = change.layout ?? scene.getState().layout;
        if (layout.outline.cells === 0) return;
        const cell = layout.outline.cellOf(photo);
        const section = sectionOf(layout, cell);
        const isInFirstRow = cell - section.firstCell < layout.columns;
        const y = isInFirstRow ? section.top : rectOf(layout, cell).y;
        viewport.jump(photo === 0 ? 0 : y - coverHeight(state), change);
    }

    function centrePhoto(photo: number): void {
        const { layout, frame } = scene.getState();
        const { y, height } = rectOf(layout, layout.outline.cellOf(photo));
        viewport.jump(Math.round(y + (height - frame.height) / 2));
    }

    function leap(top: number): void {
        const { frame, hurried } = scene.getState();
        const isFar = Math.abs(top - sight.getState().top) > frame.height / 2;
        const isHurried = isFar && Date.now() - leapedAt < HURRY_MS;
        const from = viewport.offset();
        viewport.slide(
            top,
            isHurried && !hurried ? { hurried: { from, to: from + frame.height } } : {}
        );
        if (!isFar) return;
        leapedAt = Date.now();
        clearTimeout(calmTimer);
        calmTimer = setTimeout(() => scene.setState({ hurried: undefined }), HURRY_MS);
    }

    async function followScrub(): Promise<void> {
        isWaiting = true;
        while (wanted !== undefined && wanted !== sight.getState().top) {
            const top: number = wanted;
            await Promise.race([
                loading.ahead(top),
                new Promise((resolve) => setTimeout(resolve, PATIENCE_MS)),
            ]);
            if (wanted !== undefined) leap(top);
            if (wanted === top) break;
        }
        isWaiting = false;
    }

    return {
        position() {
            if (isAtBeginning(state)) return undefined;
            const { list, layout } = scene.getState();
            return positionOf(list.index, layout.outline.runOf(firstCellInSight(state)).from);
        },
        toPosition: (position) => toPhoto(photoNear(scene.getState().list.index, position)),
        toPeriod(period) {
            const { index } = scene.getState().list;
            const photo = photosOf(index, period).from;
            toPhoto(photo < index.total ? photo : (index.starts[index.days.length - 1] ?? 0));
        },
        revealCell(cell) {
            const { y, height } = rectOf(scene.getState().layout, cell);
            const { from, to } = inSight(state);
            const hidden = Math.min(0, y - from) + Math.max(0, y + height - to);
            if (hidden !== 0) viewport.jump(sight.getState().top + hidden);
        },
        centrePhoto,
        revealPhoto(photo) {
            const { layout, frame, focus } = scene.getState();
            const cell = layout.outline.cellOf(photo);
            const rect = rectOf(layout, cell);
            const { top } = sight.getState();
            if (rect.y + rect.height < inSight(state).from + 8 || rect.y > top + frame.height - 8) {
                centrePhoto(photo);
            }
            if (focus !== undefined) scene.setState({ focus: cell });
            return { ...rect, y: rect.y - sight.getState().top };
        },
        scrub(top, isLast) {
            wanted = isLast ? undefined : top;
            if (isLast) {
                clearTimeout(calmTimer);
                viewport.slide(top, { hurried: undefined });
            } else if (!isWaiting) void followScrub();
            viewport.hold(!isLast);
        },
    };
}
