import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { create } from 'zustand';

const useAsked = create<{ photo?: string }>(() => ({}));

/** Leaves the present screen for Timeline, at this photo's place in its day. */
export const showInTimeline = (assetId: string): void => useAsked.setState({ photo: assetId });

/** Navigates on behalf of `showInTimeline`, whose callers are not components. */
export function TimelineUsher(): null {
    const navigation = useNavigation();
    const photo = useAsked((asked) => asked.photo);
    useEffect(() => {
        if (!photo) return;
        useAsked.setState({ photo: undefined });
        navigation.navigate('Tabs', { screen: 'Timeline', params: { photo } }, { pop: true });
    }, [navigation, photo]);
    return null;
}
