import type { FeatureRoutes } from '@/utils/screens';
import { TrashScreen } from './screens/trash-screen';

declare global {
    interface ScreenParams {
        Trash: undefined;
    }
}

export const trashRoutes: FeatureRoutes = {
    screens: { Trash: { component: TrashScreen, path: 'trash' } },
};
