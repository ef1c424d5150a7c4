import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { motion } from '@/theme';
import { useScene, useSight } from '../control/grid';
import { sectionAt } from '../model/layout';
import { titlePeriod } from '../model/outline';
import { Title } from './headings';

/** The month of the photos at the top, for as long as its own title has scrolled away. */
export function StickyTitle(): ReactElement {
    const layout = useScene((scene) => scene.layout);
    const barHeight = useSight((sight) => sight.barHeight);
    const period = useSight(({ top }) => {
        const hasPassed = top + barHeight > layout.above;
        const section = hasPassed && sectionAt(layout, top + barHeight + layout.titleHeight / 2);
        return section ? titlePeriod(section.period) : '';
    });
    const underBar = useAnimatedStyle(
        () => ({ transform: [{ translateY: withTiming(barHeight, motion.quick) }] }),
        [barHeight]
    );
    const { left, width, titleHeight: height } = layout;
    return (
        <Animated.View style={[{ position: 'absolute', top: 0, left: 0, right: 0 }, underBar]}>
            {period ? (
                <View testID="sticky-title" className="bg-surface" style={{ height }}>
                    <Title
                        period={period}
                        isCopy
                        left={left}
                        top={0}
                        width={width}
                        height={height}
                    />
                </View>
            ) : null}
        </Animated.View>
    );
}
