import { carryOver, NO_CHOICE, runsToCarry } from '../model/choice';
import { firstGrownDay, photoNear, positionOf } from '../model/day-index';
import { cellsBetween } from '../model/layout';
import { range } from '../model/numbers';
import { pagesOf, rankedList, type TileList } from '../model/tile-list';
import { type Anchor, anchorOfCell, arrange, firstCellInSight, isAtBeginning } from './arranging';
import { batchesToDraw } from './loading';
import { type GridState, inSight, type Scene } from './state';
import type { Viewport } from './viewport';

export interface Changing {
    /** The list on show stays until its successor comes, but takes no taps. */
    expectAnother(): void;
    /** Shows another list from its beginning, or none. */
    show(list: TileList | undefined): void;
    /** Shows a newer state of the same list, once it can be drawn, without moving the view. */
    update(list: TileList, isNews: boolean): Promise<void>;
}

export function createChanging(state: GridState, viewport: Viewport): Changing {
    const { scene, sight } = state;
    let latest: TileList | undefined;

    const samePlace = (list: TileList, photo: number): number =>
        photoNear(list.index, positionOf(scene.getState().list.index, photo));

    /** The first photo in sight that `list` has loaded under the same date. */
    function survivor(list: TileList): Anchor | undefined {
        const { layout, list: shown } = scene.getState();
        const { from, to } = inSight(state);
        const cells = cellsBetween(layout, from + 1, to);
        for (const cell of range(cells.from, cells.to)) {
            const anchor = anchorOfCell(state, cell);
            const tile = shown.at(anchor.photo);
            const photo = tile && list.find(tile.id);
            if (photo !== undefined && list.at(photo)?.takenAtMs === tile?.takenAtMs) {
                return { ...anchor, photo };
            }
        }
        return undefined;
    }

    function anchorIn(list: TileList): Anchor | undefined {
        if (isAtBeginning(state) || list.index.total === 0) return undefined;
        const first = anchorOfCell(state, firstCellInSight(state));
        return survivor(list) ?? { ...first, photo: samePlace(list, first.photo) };
    }

    function changeTo(list: TileList): Partial<Scene> {
        const { keptPhoto } = scene.getState();
        return { list, keptPhoto: keptPhoto && samePlace(list, keptPhoto) };
    }

    async function loadAround(list: TileList, anchor?: Anchor): Promise<void> {
        const { top, change } = arrange(state, changeTo(list), anchor);
        const next = { ...scene.getState(), ...change };
        const { height } = next.frame;
        const batches = batchesToDraw(next, top - height / 2, top + 2 * height);
        await Promise.all(batches.map((batch) => list.load(batch)));
    }

    async function prepare(list: TileList): Promise<void> {
        const { list: shown, layout, choice } = scene.getState();
        const guess = anchorIn(list);
        const chosenPages = runsToCarry(choice, shown, list).flatMap((run) => pagesOf(run));
        await Promise.all([loadAround(list, guess), ...chosenPages.map(list.load)]);
        if (!guess || layout.outline.level !== 'days') return;
        // So much may have been added to this very day that the photos in sight are pages away.
        const id = shown.at(firstCellInSight(state))?.id;
        if (id && !survivor(list)) {
            const photo = await list.locate(id).catch(() => guess.photo);
            await loadAround(list, { ...guess, photo });
        }
        await loadAround(list, anchorIn(list));
    }

    return {
        expectAnother() {
            latest = undefined;
            scene.setState({ isCurrent: false, choice: NO_CHOICE });
        },
        show(list) {
            latest = list;
            const fresh = {
                list: list ?? rankedList([]),
                isCurrent: list !== undefined,
                choice: NO_CHOICE,
                focus: undefined,
                keptPhoto: undefined,
            };
            const { height } = scene.getState().frame;
            viewport.jump(0, { ...arrange(state, fresh).change, drawn: { from: 0, to: height } });
            sight.setState({ news: undefined });
        },
        async update(list, isNews) {
            latest = list;
            if (list.isDated) await prepare(list);
            if (latest !== list) return;
            const { list: before, choice, focus } = scene.getState();
            const { top, change } = arrange(state, changeTo(list), anchorIn(list));
            const lastCell = (change.layout?.outline.cells ?? 0) - 1;
            viewport[sight.getState().isResting ? 'jump' : 'slide'](top, {
                ...change,
                choice: carryOver(choice, before, list),
                focus: focus !== undefined && focus <= lastCell ? focus : undefined,
            });
            const count = list.index.total - before.index.total;
            const day = isNews && count > 0 && firstGrownDay(before.index, list.index);
            if (!day || before.index.total === 0) return;
            const earlier = sight.getState().news?.count ?? 0;
            sight.setState({ news: { count: earlier + count, day } });
        },
    };
}
