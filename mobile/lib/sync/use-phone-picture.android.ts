import { useQuery } from '@tanstack/react-query';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { phoneUri } from './phone-tile';

export function usePhonePicture(id: string, isVideo: boolean): string | undefined {
    const { data: poster } = useQuery({
        queryKey: ['phone-poster', id],
        queryFn: async () => (await getThumbnailAsync(phoneUri(id), { quality: 0.6 })).uri,
        enabled: isVideo,
        staleTime: Number.POSITIVE_INFINITY,
    });
    return isVideo ? poster : phoneUri(id);
}
