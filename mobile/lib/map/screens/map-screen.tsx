import { type Bounds, type MapFilter, markerAssets } from '@gallery/api';
import { useNavigation } from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Failure, Loading, Notice } from '@/components/ui/notice';
import type { ScreenProps } from '@/utils/screens';
import { cartographer } from '../components/cartographer';
import { FilterBar } from '../components/filter-bar';
import { Sized } from '../components/sized';
import { useExtent, useMarkers } from '../hooks/queries';
import { cameraFitting, type Size, viewportOf } from '../utils/camera';

const OFFLINE = 'Map needs the server';

function PhotoMap({
    filter,
    bounds,
    size,
}: {
    filter: MapFilter;
    bounds: Bounds;
    size: Size;
}): ReactElement {
    const navigation = useNavigation();
    const { Explorer, nearZoom } = cartographer();
    const [camera, setCamera] = useState(() => cameraFitting(bounds, size, nearZoom));
    const { data, error, refetch } = useMarkers(filter, viewportOf(camera, size));
    if (error) return <Failure error={error} onRetry={refetch} offlineMessage={OFFLINE} />;
    return (
        <Explorer
            size={size}
            initial={camera}
            markers={data?.markers ?? []}
            onRest={setCamera}
            onOpen={(marker) =>
                navigation.navigate('MapPhotos', { filter: markerAssets(marker, filter) })
            }
        />
    );
}

export function MapScreen({ route: { params } }: ScreenProps<'Map'>): ReactElement {
    const [filter, setFilter] = useState<MapFilter>({});
    const { data, error, refetch } = useExtent(filter);
    if (!data) {
        return error ? (
            <Failure error={error} onRetry={refetch} offlineMessage={OFFLINE} />
        ) : (
            <Loading />
        );
    }
    const isFiltered = Object.values(data.filter).some(Boolean);
    const { latitude = Number.NaN, longitude = Number.NaN } = params ?? {};
    // A place that was asked for is shown at first. A filter then moves the map to what it finds.
    const bounds =
        data.bounds && !isFiltered && Number.isFinite(latitude + longitude)
            ? { west: longitude, east: longitude, south: latitude, north: latitude }
            : data.bounds;
    return (
        <View className="flex-1">
            {bounds ? (
                <Sized key={JSON.stringify([data.filter, params])}>
                    {(size) => <PhotoMap filter={data.filter} bounds={bounds} size={size} />}
                </Sized>
            ) : (
                <Notice
                    icon={MapPinOff}
                    message="No photos with location"
                    detail={
                        isFiltered
                            ? 'None passes this filter.'
                            : 'Photos appear here when the camera has recorded where they were taken.'
                    }
                />
            )}
            {(bounds || isFiltered) && <FilterBar filter={filter} onChange={setFilter} />}
        </View>
    );
}
