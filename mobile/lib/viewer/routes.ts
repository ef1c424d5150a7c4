import { DateSheet } from '@/lib/selection/components/date-sheet';
import type { FeatureRoutes } from '@/utils/screens';
import type { ViewerParams } from './open';
import { ViewerScreen } from './screens/viewer-screen';
import { readFilter } from './utils/address';

declare global {
    interface ScreenParams {
        Viewer: ViewerParams;
    }
}

export const viewerRoutes: FeatureRoutes = {
    screens: {
        Viewer: {
            component: ViewerScreen,
            path: {
                path: 'photo/:id',
                parse: { filter: readFilter, startSec: Number },
                stringify: { filter: JSON.stringify },
            },
            options: {
                title: 'Photo',
                headerShown: false,
                // The grid shows through while the photo moves. "Contained" keeps sheets above it on iOS.
                presentation: 'containedTransparentModal',
                animation: 'none',
                contentStyle: { backgroundColor: 'transparent' },
            },
        },
    },
    Resident: DateSheet,
};
