import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Thumbnail } from '@/components/media/thumbnail';
import { Icon } from '@/components/ui/icon';

export function Cover({ assetId }: { assetId: string | null }): ReactElement {
    return (
        <View
            aria-hidden
            className="h-12 w-12 items-center justify-center overflow-hidden rounded-[10px] bg-line"
        >
            {assetId ? <Thumbnail id={assetId} /> : <Icon icon={Images} tone="soft" />}
        </View>
    );
}
