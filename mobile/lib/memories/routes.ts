import type { FeatureRoutes } from '@/utils/screens';
import { StoryScreen } from './screens/story-screen';

declare global {
    interface ScreenParams {
        Story: { day: string };
    }
}

export const memoryRoutes: FeatureRoutes = {
    screens: {
        Story: {
            component: StoryScreen,
            path: 'memories/:day',
            options: {
                title: 'Memory',
                headerShown: false,
                animation: 'fade',
                contentStyle: { backgroundColor: 'black' },
            },
        },
    },
};
