import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tints } from '@/theme';
import { Text } from './text';

const COLORS = Object.values(tints);

export function Avatar({ name, size = 44 }: { name: string; size?: number }): ReactElement {
    const initials = name
        .trim()
        .split(/\s+/)
        .slice(0, size < 32 ? 1 : 2)
        .map((word) => [...word][0]?.toUpperCase())
        .join('');
    const shade = [...name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
    return (
        <View
            aria-hidden
            className="items-center justify-center rounded-full"
            style={{ width: size, height: size, backgroundColor: COLORS[shade % COLORS.length] }}
        >
            <Text
                variant="label"
                tone="white"
                allowFontScaling={false}
                style={{ fontSize: size * (size < 32 ? 0.52 : 0.4), lineHeight: size }}
            >
                {initials}
            </Text>
        </View>
    );
}
