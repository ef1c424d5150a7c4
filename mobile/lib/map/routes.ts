import type { AssetFilter } from '@gallery/api';
import { readFilter } from '@/lib/viewer/utils/address';
import type { FeatureRoutes } from '@/utils/screens';
import { MapPhotosScreen } from './screens/map-photos-screen';
import { MapScreen } from './screens/map-screen';
import type { Position } from './utils/camera';

declare global {
    interface ScreenParams {
        Map: Position | undefined;
        MapPhotos: { filter?: AssetFilter } | undefined;
    }
}

export const mapRoutes: FeatureRoutes = {
    screens: {
        Map: {
            component: MapScreen,
            path: { path: 'map', parse: { latitude: Number, longitude: Number } },
            // On iOS, a drag to the right would otherwise leave the screen.
            options: { title: 'Map', fullScreenGestureEnabled: false },
        },
        MapPhotos: {
            component: MapPhotosScreen,
            path: {
                path: 'map/photos',
                parse: { filter: readFilter },
                stringify: { filter: JSON.stringify },
            },
            options: { title: 'Photos' },
        },
    },
};
