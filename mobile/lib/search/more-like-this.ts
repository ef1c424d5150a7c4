import { useNavigation } from '@react-navigation/native';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useEffect } from 'react';
import { create } from 'zustand';
import type { AssetAction, Chosen } from '@/lib/selection/types';

const useWanted = create<{ like?: string }>(() => ({}));

export const isOne = ({ count, tiles, isOnServer }: Chosen): boolean =>
    count === 1 && tiles.length === 1 && isOnServer;

/** Offered for any one photo, wherever it is seen. */
export const moreLikeThis: AssetAction = {
    label: 'More like this',
    icon: ScanSearch,
    isOffered: (chosen) => isOne(chosen) && chosen.filter.scope !== 'trash',
    run({ tiles: [tile], done }) {
        done();
        useWanted.setState({ like: tile?.id });
    },
};

/** Opens Search for the action above, which is no component and cannot navigate. */
export function LikenessOpener(): null {
    const { navigate } = useNavigation();
    useEffect(
        () =>
            useWanted.subscribe(({ like }) =>
                navigate('Tabs', { screen: 'Search', params: { like } }, { pop: true })
            ),
        [navigate]
    );
    return null;
}
