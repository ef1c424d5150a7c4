import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { classes } from '@/utils/classes';

/** More would be too narrow to see, so a long story shows its bars a page at a time. */
const MOST_BARS = 30;

interface Props {
    index: number;
    count: number;
    progress: Animated.Value;
}

export function StoryBars({ index, count, progress }: Props): ReactElement {
    const first = index - (index % MOST_BARS);
    const items = Array.from({ length: Math.min(MOST_BARS, count - first) }, (_, at) => first + at);
    const width = progress.interpolate({ inputRange: [0, 1], outputRange: ['0%', '100%'] });
    return (
        <View aria-hidden className={classes('flex-row', items.length > 10 ? 'gap-0.5' : 'gap-2')}>
            {items.map((item) => (
                <View
                    key={item}
                    className={classes(
                        'h-1 flex-1 overflow-hidden rounded-full',
                        item < index ? 'bg-white' : 'bg-white/40'
                    )}
                >
                    {item === index && (
                        <Animated.View style={{ width, height: 4, backgroundColor: 'white' }} />
                    )}
                </View>
            ))}
        </View>
    );
}
