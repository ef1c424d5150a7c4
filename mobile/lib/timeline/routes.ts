import type { FeatureRoutes, Tab } from '@/utils/screens';
import { TimelineScreen } from './screens/timeline-screen';

declare global {
    interface TabParams {
        Timeline: undefined;
    }
}

export const timelineTab: Tab<'Timeline'> = { component: TimelineScreen, path: '' };

export const timelineRoutes: FeatureRoutes = {};
