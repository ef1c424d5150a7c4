import type { MapMarker } from '@gallery/api';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { counted, formatNumber } from '@/utils/format';

export const MARKER_SIZE = 60;

export const markerLabel = ({ count }: MapMarker): string => `${counted(count, 'item')} here`;

/** A marker's picture, given as `children`, with its count. */
export function MarkerFace({
    count,
    children,
}: {
    count: number;
    children: ReactNode;
}): ReactElement {
    return (
        <View
            className="overflow-hidden rounded-xl border-2 border-white bg-edge web:shadow-md"
            style={{ width: MARKER_SIZE, height: MARKER_SIZE }}
        >
            {children}
            {count > 1 && (
                <View className="absolute bottom-0.5 left-0.5 rounded-full bg-black/70 px-1.5">
                    <Text variant="badge" tone="white" allowFontScaling={false}>
                        {count < 10_000 ? formatNumber(count) : `${Math.floor(count / 1000)}k`}
                    </Text>
                </View>
            )}
        </View>
    );
}
