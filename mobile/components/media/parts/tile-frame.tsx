import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { FocusRing, Tick } from './tile-badges';
import type { TileFrameProps } from './tile-frame-props';

const ACTIONS = [{ name: 'longpress', label: 'Select' }];
const FRAME = 'absolute overflow-hidden bg-line active:opacity-80';

function ChoiceVeil({ isChosen }: { isChosen: boolean }): ReactElement {
    return (
        <View
            className={`pointer-events-none absolute inset-0 items-end p-2 ${isChosen ? 'bg-white/30' : ''}`}
        >
            <Tick isOn={isChosen} isOverPhoto />
        </View>
    );
}

export function TileFrame(props: TileFrameProps): ReactElement {
    const { grid, cell, isPhoto, isChosen } = props;
    return (
        <Pressable
            testID={props.id && `tile-${props.id}`}
            role={isChosen === undefined ? 'button' : 'checkbox'}
            aria-label={props.label}
            aria-checked={isChosen}
            accessibilityActions={isPhoto ? ACTIONS : undefined}
            onAccessibilityAction={() => grid.choosing.toggle(cell)}
            // A finger that lands to scroll should not make the tile blink.
            unstable_pressDelay={80}
            onPress={() => grid.press(cell)}
            className={isPhoto ? FRAME : `${FRAME} rounded-[10px]`}
            style={props.style}
        >
            {props.children}
            {isChosen !== undefined && <ChoiceVeil isChosen={isChosen} />}
            {props.isFocused && <FocusRing />}
        </Pressable>
    );
}
