import type { FeatureRoutes, Tab } from '@/utils/screens';
import { SpacesScreen } from './screens/spaces-screen';

declare global {
    interface TabParams {
        Spaces: undefined;
    }
}

export const spaceTab: Tab<'Spaces'> = { component: SpacesScreen, path: 'spaces' };

export const spaceRoutes: FeatureRoutes = {};
