import type { Asset } from '@gallery/api';
import { queryOptions, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { assetKey } from '@/lib/selection/utils/change';
import { isPhoneTile } from '@/lib/sync';
import { api } from '@/services/api';

export const assetQuery = (id: string) =>
    queryOptions({ queryKey: assetKey(id), queryFn: () => api.assets.get({ id }) });

/** Stays pending for a photo that is only on the phone. */
export const useAsset = (id: string): UseQueryResult<Asset> =>
    useQuery({ ...assetQuery(id), enabled: !isPhoneTile(id) });
