import type { FeatureRoutes, Tab } from '@/utils/screens';
import { CommentsSheet } from './components/comments-sheet';
import { SpaceScreen } from './screens/space-screen';
import { SpacesScreen } from './screens/spaces-screen';

declare global {
    interface TabParams {
        Spaces: undefined;
    }
    interface ScreenParams {
        Space: { id: string };
    }
}

export const spaceTab: Tab<'Spaces'> = { component: SpacesScreen, path: 'spaces' };

export const spaceRoutes: FeatureRoutes = {
    screens: { Space: { component: SpaceScreen, path: 'spaces/:id' } },
    Resident: CommentsSheet,
};
