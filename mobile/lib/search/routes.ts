import type { FeatureRoutes, Tab } from '@/utils/screens';
import { SearchScreen } from './screens/search-screen';

declare global {
    interface TabParams {
        Search: undefined;
    }
}

export const searchTab: Tab<'Search'> = { component: SearchScreen, path: 'search' };

export const searchRoutes: FeatureRoutes = {};
