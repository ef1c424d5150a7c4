import { hashKey, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { type ListFilter, tileSource, useLibraryChange } from '@/lib/sync';
import { useConnection } from '@/stores/connection';
import type { Grid } from '../control/grid';
import { PATIENCE_MS, pause } from '../control/loading';
import { indexDays } from '../model/day-index';
import { datedList, PAGE, rankedList } from '../model/tile-list';
import type { GridTile } from '../types';

interface Options {
    filter?: ListFilter;
    tiles?: readonly GridTile[];
    onShown?(grid: Grid): void;
}

/** Keeps the grid supplied with its list, and with each later state of that list. */
export function useList(
    grid: Grid,
    { filter, tiles, onShown }: Options
): { error: unknown; retry(): void } {
    const { revision, isAsked } = useLibraryChange();
    const name = filter ? hashKey([filter]) : (tiles?.[0]?.id ?? '');
    const shownName = useRef<string>(undefined);
    const { data, error, refetch } = useQuery({
        queryKey: ['dated-list', name, revision],
        enabled: filter !== undefined,
        staleTime: Infinity,
        gcTime: 0,
        structuralSharing: false,
        async queryFn({ signal }) {
            const source = tileSource(filter ?? {});
            const isNew = shownName.current !== name;
            const firstPage = isNew
                ? source.page({ limit: PAGE }).catch(() => undefined)
                : undefined;
            const list = datedList(source, indexDays(await source.days({ signal })), firstPage);
            if (firstPage && list.index.total > 0) {
                const loaded = list.load({ from: 0, to: PAGE }).catch(() => {});
                await Promise.race([loaded, pause(2 * PATIENCE_MS)]);
            }
            return { list, isAsked };
        },
    });

    const give = useEffectEvent(
        (loaded: typeof data, ranked: typeof tiles, next: string, hasFailed: boolean) => {
            const list = filter ? loaded?.list : ranked && rankedList(ranked);
            if (shownName.current === next) {
                grid.scene.setState({ isCurrent: true });
                // If it cannot be loaded the old state stays, until the server is back.
                if (list) grid.changing.update(list, loaded?.isAsked === false).catch(() => {});
            } else if (list || hasFailed) {
                shownName.current = list && next;
                grid.changing.show(list);
                if (list) onShown?.(grid);
            } else {
                grid.changing.expectAnother();
            }
        }
    );
    useLayoutEffect(() => give(data, tiles, name, error !== null), [data, tiles, name, error]);

    const catchUp = useEffectEvent(() => {
        if (filter && data?.list !== grid.scene.getState().list) void refetch();
    });
    useEffect(() => useConnection.subscribe(({ isReachable }) => isReachable && catchUp()), []);
    useEffect(() => grid.loading.follow(), [grid]);

    return { error, retry: () => void refetch() };
}
