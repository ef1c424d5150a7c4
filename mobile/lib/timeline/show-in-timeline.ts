import { rootNavigation } from '@/services/navigation';

/** Leaves the present screen for Timeline, at this photo's place in its day. */
export const showInTimeline = (photo: string): void =>
    rootNavigation.navigate('Tabs', { screen: 'Timeline', params: { photo } }, { pop: true });
