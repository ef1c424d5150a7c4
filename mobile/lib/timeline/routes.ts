import type { Tab } from '@/utils/screens';
import type { Address } from './address';
import { TimelineScreen } from './screens/timeline-screen';

declare global {
    interface TabParams {
        Timeline: Address | undefined;
    }
}

export const timelineTab: Tab<'Timeline'> = { component: TimelineScreen, path: '' };
