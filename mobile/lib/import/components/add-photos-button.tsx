import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/button';
import { pickPhotos } from '../picker';

export function AddPhotosButton(): ReactElement | undefined {
    return pickPhotos && <IconButton icon={ImagePlus} label="Add photos" onPress={pickPhotos} />;
}
