import type { FeatureRoutes } from '@/utils/screens';
import { MergeScreen } from './screens/merge-screen';
import { PeopleScreen } from './screens/people-screen';
import { PersonScreen } from './screens/person-screen';

declare global {
    interface ScreenParams {
        People: undefined;
        Person: { id: string };
        MergePerson: { id: string };
    }
}

export const peopleRoutes: FeatureRoutes = {
    screens: {
        People: { component: PeopleScreen, path: 'people' },
        Person: { component: PersonScreen, path: 'people/:id' },
        MergePerson: {
            component: MergeScreen,
            path: 'people/:id/merge',
            options: { title: 'Merge' },
        },
    },
};
