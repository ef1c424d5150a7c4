import { hashKey, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { type ListFilter, tileSource, useLibraryChange } from '@/lib/sync';
import { useConnection } from '@/stores/connection';
import type { Grid } from '../control/grid';
import { indexDays } from '../model/day-index';
import { datedList, rankedList } from '../model/tile-list';
import type { GridTile } from '../types';

export interface ListStatus {
    /** The grid has the list that was asked for, be it empty. */
    isShown: boolean;
    error: unknown;
    retry(): void;
}

interface Options {
    filter?: ListFilter;
    tiles?: readonly GridTile[];
    onShown?(grid: Grid): void;
}

/** Keeps the grid supplied with its list, and with each later state of that list. */
export function useList(grid: Grid, { filter, tiles, onShown }: Options): ListStatus {
    const { revision, isAsked } = useLibraryChange();
    const name = filter ? hashKey([filter]) : (tiles?.[0]?.id ?? '');
    const [shownName, setShownName] = useState<string>();
    const { data, error, refetch } = useQuery({
        queryKey: ['dated-list', name, revision],
        enabled: filter !== undefined,
        staleTime: Infinity,
        gcTime: 0,
        structuralSharing: false,
        async queryFn({ signal }) {
            const source = tileSource(filter ?? {});
            return { list: datedList(source, indexDays(await source.days({ signal }))), isAsked };
        },
    });

    const given = useRef<string>(undefined);
    const give = useEffectEvent((loaded: typeof data, ranked: typeof tiles, next: string) => {
        const list = filter ? loaded?.list : ranked && rankedList(ranked);
        if (list && given.current === next) {
            // If it cannot be loaded the old state stays, until the server is back.
            grid.changing.update(list, loaded?.isAsked === false).catch(() => {});
        } else if (list || given.current !== next) {
            grid.changing.show(list ?? rankedList([]));
            given.current = list && next;
            setShownName(given.current);
            if (list) onShown?.(grid);
        }
    });
    useLayoutEffect(() => give(data, tiles, name), [data, tiles, name]);

    const catchUp = useEffectEvent(() => {
        if (filter && data?.list !== grid.scene.getState().list) void refetch();
    });
    useEffect(() => useConnection.subscribe(({ isReachable }) => isReachable && catchUp()), []);
    useEffect(() => grid.loading.follow(), [grid]);

    return { isShown: shownName === name, error, retry: () => void refetch() };
}
