import { AddToSheet } from '@/lib/collections/components/add-to-sheet';
import { AddPhotosScreen } from '@/lib/collections/screens/add-photos-screen';
import type { CollectionRef } from '@/lib/collections/types';
import type { FeatureRoutes } from '@/utils/screens';
import { AlbumMembersScreen } from './screens/album-members-screen';
import { AlbumScreen } from './screens/album-screen';
import { AlbumsScreen } from './screens/albums-screen';

declare global {
    interface ScreenParams {
        Albums: undefined;
        Album: { id: string };
        AlbumMembers: { id: string };
        AddPhotos: CollectionRef;
    }
}

export const albumRoutes: FeatureRoutes = {
    screens: {
        Albums: { component: AlbumsScreen, path: 'albums' },
        Album: { component: AlbumScreen, path: 'albums/:id' },
        AlbumMembers: {
            component: AlbumMembersScreen,
            path: 'albums/:id/members',
            options: { title: 'Members' },
        },
        AddPhotos: {
            component: AddPhotosScreen,
            path: 'add/:kind/:id',
            options: { title: 'Add photos' },
        },
    },
    Resident: AddToSheet,
};
