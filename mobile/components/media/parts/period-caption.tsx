import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';

export interface PeriodCaptionProps {
    name: string;
    count: string;
}

const LINE = { tone: 'white', numberOfLines: 1, maxFontSizeMultiplier: 1.3 } as const;

export function PeriodCaption({ name, count }: PeriodCaptionProps): ReactElement {
    return (
        <LinearGradient
            colors={['#00000000', '#000000B3']}
            style={{ position: 'absolute', left: 0, right: 0, bottom: 0 }}
        >
            <View className="px-2 pb-1.5 pt-5">
                <Text variant="label" {...LINE}>
                    {name}
                </Text>
                <Text variant="badge" {...LINE}>
                    {count}
                </Text>
            </View>
        </LinearGradient>
    );
}
