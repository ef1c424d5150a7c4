import { haptics } from '@/services/haptics';
import { type Choice, choose, isAllChosen, isChosen, NO_CHOICE } from '../model/choice';
import { photosOf, type Run } from '../model/day-index';
import { cellAt, rectOf } from '../model/layout';
import { clamp } from '../model/numbers';
import type { Point } from '../types';
import { type GridState, inSight } from './state';
import type { Viewport } from './viewport';

export interface Choosing {
    isActive(): boolean;
    toggle(photo: number): void;
    /** From the photo that was last toggled, as with Shift. */
    extend(photo: number): void;
    /** A day or a month; `` is the whole list. */
    togglePeriod(period: string): void;
    clear(): void;
    /** Says whether there is a photo at that point to begin on. */
    beginDrag(point: Point): boolean;
    drag(point: Point): void;
    endDrag(): void;
}

/** A drag this near the top or bottom scrolls, and the faster the nearer. */
const EDGE = 70;
const MOST_POINTS_PER_MS = 1.8;

const between = (a: number, b: number): Run => ({ from: Math.min(a, b), to: Math.max(a, b) + 1 });

export function createChoosing(state: GridState, viewport: Viewport): Choosing {
    const { scene, sight } = state;
    /** Where a range starts, and what was selected before it. */
    let pivot: { photo: number; id?: string; isOn: boolean; before: Choice } | undefined;
    let drag: { start: Point; point: Point; photo: number; hasMoved: boolean } | undefined;

    function extend(photo: number): void {
        const { list, choice } = scene.getState();
        if (!pivot || choice.size === 0) pivot = { photo, isOn: true, before: choice };
        const from = list.find(pivot.id ?? '') ?? pivot.photo;
        scene.setState({ choice: choose(pivot.before, list, between(from, photo), pivot.isOn) });
    }

    function toggle(photo: number): void {
        const { list, choice } = scene.getState();
        const isOn = !isChosen(choice, list, photo);
        pivot = { photo, id: list.at(photo)?.id, isOn, before: choice };
        scene.setState({ choice: choose(choice, list, between(photo, photo), isOn) });
    }

    const photoAt = ({ x, y }: Point): number =>
        cellAt(scene.getState().layout, x, sight.getState().top + y);

    function followDrag(): void {
        const photo = drag && photoAt(drag.point);
        if (!drag || photo === undefined || photo === drag.photo) return;
        drag.photo = photo;
        extend(photo);
    }

    function scrollAtEdges(own: NonNullable<typeof drag>, lastTime: number): void {
        requestAnimationFrame((time) => {
            if (drag !== own) return;
            const { top } = sight.getState();
            const { from, to } = inSight(state);
            const y = top + own.point.y;
            const past = Math.min(0, y - from - EDGE / 2) + Math.max(0, y - to + EDGE);
            if (past !== 0 && own.hasMoved && lastTime) {
                const speed = clamp(past / EDGE, -1, 1) * MOST_POINTS_PER_MS;
                viewport.jump(Math.round(top + speed * Math.min(50, time - lastTime)));
                followDrag();
            }
            scrollAtEdges(own, time);
        });
    }

    return {
        isActive: () => scene.getState().isPicker || scene.getState().choice.size > 0,
        toggle,
        extend,
        togglePeriod(period) {
            const { list, choice } = scene.getState();
            const run = period ? photosOf(list.index, period) : { from: 0, to: list.index.total };
            pivot = undefined;
            scene.setState({ choice: choose(choice, list, run, !isAllChosen(choice, list, run)) });
        },
        clear: () => scene.setState({ choice: NO_CHOICE }),
        beginDrag(point) {
            const { layout, list } = scene.getState();
            if (layout.outline.level !== 'days' || list.index.total === 0) return false;
            const photo = photoAt(point);
            const { x, y, width, height } = rectOf(layout, photo);
            const pageY = sight.getState().top + point.y;
            const isOnTile =
                point.x >= x && point.x <= x + width && pageY >= y && pageY <= y + height;
            if (!isOnTile || pageY < inSight(state).from) return false;
            haptics.tap();
            toggle(photo);
            drag = { start: point, point, photo, hasMoved: false };
            scrollAtEdges(drag, 0);
            return true;
        },
        drag(point) {
            if (!drag) return;
            drag.point = point;
            // A long press near an edge must not set the list moving by itself.
            drag.hasMoved ||= Math.abs(point.y - drag.start.y) > 16;
            followDrag();
        },
        endDrag() {
            drag = undefined;
        },
    };
}
