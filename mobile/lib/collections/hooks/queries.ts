import { useIsFocused } from '@react-navigation/native';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { queryClient } from '@/services/query-client';
import type { CollectionRef, Kind, Titled } from '../types';
import { KINDS } from '../utils/kinds';

/** Begins the key of every query about albums, spaces and links. */
export const SHARING = ['sharing'];

export const refreshSharing = (): Promise<void> =>
    queryClient.invalidateQueries({ queryKey: SHARING });

/** Other members make changes too, so a screen asks again when it is returned to, and while it shows. */
export const useLiveness = (): {
    enabled: boolean;
    staleTime: number;
    refetchInterval: number;
} => ({
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: 15_000,
});

export const listQuery = (kind: Kind) => ({
    queryKey: [...SHARING, kind],
    queryFn: KINDS[kind].list,
});

export const useCollections = (kind: Kind): UseQueryResult<Titled[]> =>
    useQuery({ ...listQuery(kind), ...useLiveness() });

export const useCollection = ({ kind, id }: CollectionRef): UseQueryResult<Titled> =>
    useQuery({
        queryKey: [...SHARING, kind, id],
        queryFn: () => KINDS[kind].get(id),
        ...useLiveness(),
        // One small row, which tells the open grid when to load again.
        refetchInterval: 4000,
    });
