import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { longPeriodName } from '../model/labels';
import { marksOf, type Track } from '../model/scrub';
import { FloatingPill } from './floating-pill';

interface MarksProps {
    track: Track;
    length: number;
    isRail: boolean;
}

/** The years, and a tick for each month where there is room for one. */
export const Marks = memo(function Marks({ track, length, isRail }: MarksProps): ReactElement {
    return (
        <View aria-hidden pointerEvents="none" className="absolute inset-0">
            {marksOf(track, 'year', 26 / length).map(({ period, share }) => (
                <View
                    key={period}
                    className={
                        isRail
                            ? 'absolute right-5'
                            : 'absolute right-12 rounded-full border border-line bg-surface px-2 py-0.5'
                    }
                    style={{ top: share * length - (isRail ? 8 : 11) }}
                >
                    <Text variant="badge" tone={isRail ? 'soft' : 'ink'} allowFontScaling={false}>
                        {period}
                    </Text>
                </View>
            ))}
            {marksOf(track, 'month', 5 / length).map(({ period, share }) => (
                <View
                    key={period}
                    className="absolute right-2 h-0.5 w-1 rounded-full bg-ink-soft/60"
                    style={{ top: Math.round(share * length) - 1 }}
                />
            ))}
        </View>
    );
});

interface BubbleProps {
    period: string;
    hint?: string;
    top: number;
    right: number;
}

export function Bubble({ period, hint, top, right }: BubbleProps): ReactElement {
    return (
        <View pointerEvents="none" className="absolute left-0 items-end" style={{ top, right }}>
            <FloatingPill testID="scrubber-bubble" className="flex-col px-5 py-2">
                <Text variant="strong" tone="white" numberOfLines={1}>
                    {longPeriodName(period)}
                </Text>
                {hint && (
                    <Text variant="note" tone="white" className="opacity-80">
                        {hint}
                    </Text>
                )}
            </FloatingPill>
        </View>
    );
}
