import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useGrid, useScene } from '../control/grid';
import { isAllChosen } from '../model/choice';
import { photosOf } from '../model/day-index';
import { dayHeading, periodName } from '../model/labels';
import { Tick } from './tile-badges';

/** Selects a whole day or month. It is there while the grid is selecting. */
function PeriodTick({ period }: { period: string }): ReactElement | null {
    const grid = useGrid();
    const isOn = useScene(({ choice, list, isPicker }) =>
        isPicker || choice.size > 0
            ? isAllChosen(choice, list, photosOf(list.index, period))
            : undefined
    );
    if (isOn === undefined) return null;
    return (
        <Pressable
            role="checkbox"
            aria-label={`Select ${periodName(period)}`}
            aria-checked={isOn}
            onPress={() => grid.choosing.togglePeriod(period)}
            className="-mr-2.5 h-11 w-11 items-center justify-center active:opacity-60"
        >
            <Tick isOn={isOn} />
        </Pressable>
    );
}

interface Box {
    left: number;
    top: number;
    width: number;
    height: number;
}

/** Text keeps clear of the screen's edge, which tiles on a phone do not. */
const boxStyle = ({ left, top, width, height }: Box) => ({
    left,
    top,
    width,
    height,
    paddingHorizontal: left === 0 ? 16 : 0,
});

interface TitleProps extends Box {
    period: string;
    /** The sticky copy of a title is not a second heading. */
    isCopy?: boolean;
}

export const Title = memo(function Title({ period, isCopy, ...box }: TitleProps): ReactElement {
    return (
        <View className="absolute flex-row items-center" style={boxStyle(box)}>
            <Text
                variant="title"
                role={isCopy ? undefined : 'heading'}
                numberOfLines={1}
                className="flex-1"
            >
                {periodName(period)}
            </Text>
            <PeriodTick period={period} />
        </View>
    );
});

interface DayHeadingProps extends Box {
    day: string;
    today: string;
    places: string;
}

export const DayHeading = memo(function DayHeading(props: DayHeadingProps): ReactElement {
    return (
        <View className="absolute flex-row items-center" style={boxStyle(props)}>
            <Text variant="label" role="heading" numberOfLines={1} className="flex-1">
                {dayHeading(props.day, props.today)}
                {props.places ? (
                    <Text variant="detail" tone="soft" className="font-normal">
                        {` · ${props.places}`}
                    </Text>
                ) : null}
            </Text>
            <PeriodTick period={props.day} />
        </View>
    );
});
