import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';

export function ZoomButtons({ onZoom }: { onZoom(steps: number): void }): ReactElement {
    return (
        <View className="absolute top-2.5 right-2.5 gap-1">
            <IconButton isOverPhoto icon={Plus} label="Zoom in" onPress={() => onZoom(1)} />
            <IconButton isOverPhoto icon={Minus} label="Zoom out" onPress={() => onZoom(-1)} />
        </View>
    );
}
