import type { FeatureRoutes } from '@/utils/screens';
import { NewLinkSheet } from './components/new-link-sheet';
import { LinksScreen } from './screens/links-screen';

declare global {
    interface ScreenParams {
        ShareLinks: undefined;
    }
}

export const linkRoutes: FeatureRoutes = {
    screens: {
        ShareLinks: { component: LinksScreen, path: 'links', options: { title: 'Share Links' } },
    },
    Resident: NewLinkSheet,
};
