import type { Selection } from '@gallery/api';
import type { GridTile } from '../types';
import { dayOfPhoto, photosOf, positionOf, type Run } from './day-index';
import { range } from './numbers';
import type { TileList } from './tile-list';

/*
 * What is selected. A tile that is loaded is held by its id, which no change in the library can
 * move. The rest is held as spans of a day, so that a year can be selected without loading it.
 */

interface Mark {
    tile: GridTile;
    offset: number;
}

interface DayChoice {
    /** Offsets within the day, in order and apart. */
    spans: Run[];
    /** How many the day held when its spans were chosen. */
    total?: number;
    /** Selected, and outside the spans. */
    added: ReadonlyMap<string, Mark>;
    /** Not selected, though inside a span. */
    removed: ReadonlyMap<string, Mark>;
}

export type Choice = ReadonlyMap<string, DayChoice>;

export const NO_CHOICE: Choice = new Map();

const NO_MARKS: ReadonlyMap<string, Mark> = new Map();
const UNTOUCHED: DayChoice = { spans: [], added: NO_MARKS, removed: NO_MARKS };

/** A longer run within a day is held as a span even if it is loaded. */
const MOST_BY_ID = 1000;

const isIn = (spans: Run[], offset: number): boolean =>
    spans.some(({ from, to }) => offset >= from && offset < to);

const sizeOf = ({ spans, added, removed }: DayChoice): number =>
    spans.reduce((sum, { from, to }) => sum + to - from, added.size - removed.size);

function withMarks(day: DayChoice, marks: Mark[], isOn: boolean): DayChoice {
    const added = new Map(day.added);
    const removed = new Map(day.removed);
    for (const mark of marks) {
        added.delete(mark.tile.id);
        removed.delete(mark.tile.id);
        if (isOn !== isIn(day.spans, mark.offset)) (isOn ? added : removed).set(mark.tile.id, mark);
    }
    return { ...day, added, removed };
}

function withSpan(day: DayChoice, span: Run, isOn: boolean): DayChoice {
    const outside = (marks: ReadonlyMap<string, Mark>) =>
        new Map([...marks].filter(([, { offset }]) => !isIn([span], offset)));
    const spans = [
        ...day.spans.map(({ from, to }) => ({ from, to: Math.min(to, span.from) })),
        ...(isOn ? [span] : []),
        ...day.spans.map(({ from, to }) => ({ from: Math.max(from, span.to), to })),
    ].filter(({ from, to }) => from < to);
    return { spans, added: outside(day.added), removed: outside(day.removed) };
}

function loadedMarks(list: TileList, dayStart: number, { from, to }: Run): Mark[] | undefined {
    if (list.isDated && (to - from > MOST_BY_ID || !list.at(dayStart + from))) return undefined;
    const marks = range(from, to).map((offset) => ({ offset, tile: list.at(dayStart + offset) }));
    return marks.every((mark): mark is Mark => mark.tile !== undefined) ? marks : undefined;
}

function forEachDay(
    list: TileList,
    run: Run,
    visit: (day: string, start: number, part: Run) => void
) {
    const { days, starts } = list.index;
    for (let at = dayOfPhoto(list.index, run.from); at >= 0 && at < days.length; at++) {
        const [start = 0, end = 0] = starts.slice(at, at + 2);
        if (start >= run.to) return;
        const part = { from: Math.max(run.from, start) - start, to: Math.min(run.to, end) - start };
        visit(days[at] as string, start, part);
    }
}

export function choose(choice: Choice, list: TileList, run: Run, isOn: boolean): Choice {
    const next = new Map(choice);
    forEachDay(list, run, (day, start, part) => {
        const before = choice.get(day) ?? UNTOUCHED;
        const marks = loadedMarks(list, start, part);
        const total = photosOf(list.index, day).to - start;
        const after = marks
            ? withMarks(before, marks, isOn)
            : { ...withSpan(before, part, isOn), total };
        if (sizeOf(after) > 0) next.set(day, after);
        else next.delete(day);
    });
    return next;
}

export function isChosen(choice: Choice, list: TileList, photo: number): boolean {
    if (choice.size === 0) return false;
    const { day, offset } = positionOf(list.index, photo);
    const { spans, added, removed } = choice.get(day) ?? UNTOUCHED;
    const id = list.at(photo)?.id ?? '';
    return added.has(id) || (isIn(spans, offset) && !removed.has(id));
}

/** For a run of whole days. */
export function isAllChosen(choice: Choice, list: TileList, run: Run): boolean {
    let chosen = 0;
    if (choice.size === 0) return false;
    forEachDay(list, run, (day) => {
        chosen += sizeOf(choice.get(day) ?? UNTOUCHED);
    });
    return chosen >= run.to - run.from;
}

export interface Picked {
    selection: Selection;
    count: number;
    /** Those of them that are held by id. */
    tiles: GridTile[];
}

export function pickedFrom(choice: Choice): Picked {
    const days = [...choice];
    const tiles = days.flatMap(([, { added }]) => [...added.values()].map(({ tile }) => tile));
    return {
        selection: {
            ids: tiles.map(({ id }) => id),
            spans: days.flatMap(([day, { spans, total }]) =>
                spans.map(({ from, to }) => ({
                    day,
                    offset: from,
                    count: to - from,
                    dayTotal: total,
                }))
            ),
            except: days.flatMap(([, { removed }]) => [...removed.keys()]),
        },
        count: days.reduce((sum, [, day]) => sum + sizeOf(day), 0),
        tiles,
    };
}

/** The days to load first, so that `carryOver` can tell which of their chosen tiles are gone. */
export const runsToCarry = (choice: Choice, before: TileList, after: TileList): Run[] =>
    [...choice].flatMap(([day, { added }]) => {
        const was = photosOf(before.index, day);
        const run = photosOf(after.index, day);
        const size = run.to - run.from;
        return added.size > 0 && size !== was.to - was.from && size <= MOST_BY_ID ? [run] : [];
    });

/**
 * Carries a choice over a change in the library. In a day whose count changed, the offsets of a
 * span name other photos now, so its spans are let go: nothing is ever selected unasked.
 */
export function carryOver(choice: Choice, before: TileList, after: TileList): Choice {
    if (choice.size === 0) return choice;
    const next = new Map<string, DayChoice>();
    for (const [day, held] of choice) {
        const was = photosOf(before.index, day);
        const { from, to } = photosOf(after.index, day);
        const isLoaded = !after.isDated || loadedMarks(after, from, { from: 0, to: to - from });
        const stillThere = (marks: ReadonlyMap<string, Mark>) =>
            new Map(
                [...marks].flatMap(([id, mark]): [string, Mark][] => {
                    const photo = after.find(id) ?? -1;
                    const tile = photo >= from && photo < to ? after.at(photo) : undefined;
                    if (tile) return [[id, { tile, offset: photo - from }]];
                    return isLoaded ? [] : [[id, mark]];
                })
            );
        const kept = to - from === was.to - was.from ? held : { ...UNTOUCHED, added: held.added };
        const carried = { ...kept, added: stillThere(kept.added) };
        if (sizeOf(carried) > 0) next.set(day, carried);
    }
    return next;
}
