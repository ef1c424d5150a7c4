import type { FeatureRoutes } from '@/utils/screens';
import { JobsScreen } from './screens/jobs-screen';
import { UsersScreen } from './screens/users-screen';

declare global {
    interface ScreenParams {
        AdminUsers: undefined;
        AdminJobs: undefined;
    }
}

export const adminRoutes: FeatureRoutes = {
    screens: {
        AdminUsers: { component: UsersScreen, path: 'admin/users', options: { title: 'Users' } },
        AdminJobs: { component: JobsScreen, path: 'admin/jobs', options: { title: 'Jobs' } },
    },
};
