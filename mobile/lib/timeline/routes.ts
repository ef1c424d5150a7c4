import type { FeatureRoutes, Tab } from '@/utils/screens';
import type { Address } from './address';
import { TimelineScreen } from './screens/timeline-screen';
import { TimelineUsher } from './show-in-timeline';

declare global {
    interface TabParams {
        Timeline: Address | undefined;
    }
}

export const timelineTab: Tab<'Timeline'> = { component: TimelineScreen, path: '' };

export const timelineRoutes: FeatureRoutes = { Resident: TimelineUsher };
