import { cellBeyond } from '../model/layout';
import { clamp } from '../model/numbers';
import { firstCellInSight } from './arranging';
import type { Grid } from './grid';
import { inSight } from './state';

export interface Keystroke {
    key: string;
    shiftKey: boolean;
    ctrlKey: boolean;
    metaKey: boolean;
    altKey: boolean;
}

export function focusCell(grid: Grid, cell: number): void {
    grid.moving.revealCell(cell);
    grid.scene.setState({ focus: cell });
}

function moveFocus(grid: Grid, { key, shiftKey }: Keystroke): void {
    const { layout, focus } = grid.scene.getState();
    if (focus === undefined) {
        focusCell(grid, firstCellInSight(grid));
        return;
    }
    const direction = key === 'ArrowDown' || key === 'ArrowRight' ? 1 : -1;
    const isSideways = key === 'ArrowLeft' || key === 'ArrowRight';
    const next = isSideways
        ? clamp(focus + direction, 0, layout.outline.cells - 1)
        : cellBeyond(layout, focus, direction);
    if (shiftKey && layout.outline.level === 'days') {
        if (grid.scene.getState().choice.size === 0) grid.choosing.toggle(focus);
        grid.choosing.extend(next);
    }
    focusCell(grid, next);
}

function scrollBy(grid: Grid, screens: number): void {
    const { from, to } = inSight(grid);
    grid.viewport.leap(grid.sight.getState().top + screens * (to - from), { focus: undefined });
}

/** What a key does to the grid, if anything. */
export function commandFor(grid: Grid, stroke: Keystroke): (() => void) | undefined {
    const { layout, focus } = grid.scene.getState();
    const { key } = stroke;
    const hasPhotos = layout.outline.level === 'days';
    if (layout.outline.cells === 0 || stroke.altKey) return undefined;
    if (stroke.ctrlKey || stroke.metaKey) {
        return key === 'a' ? () => grid.choosing.togglePeriod('') : undefined;
    }
    if (key.startsWith('Arrow')) return () => moveFocus(grid, stroke);
    if (focus !== undefined && key === 'Enter') return () => grid.press(focus);
    if (focus !== undefined && (key === ' ' || key === 'x')) {
        return () => (hasPhotos ? grid.choosing.toggle(focus) : grid.press(focus));
    }
    const commands: Record<string, () => void> = {
        PageDown: () => scrollBy(grid, 1),
        PageUp: () => scrollBy(grid, -1),
        Home: () => scrollBy(grid, -Infinity),
        End: () => scrollBy(grid, Infinity),
        '+': () => grid.zooming.step(1),
        '=': () => grid.zooming.step(1),
        '-': () => grid.zooming.step(-1),
    };
    return commands[key];
}
