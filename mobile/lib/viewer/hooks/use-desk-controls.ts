import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { Zooming } from './use-zoom';

export interface DeskControls {
    stage: RefObject<View | null>;
    isActive: boolean;
    /** By `KeyboardEvent.key`, letters in lower case. */
    keys: Record<string, (() => void) | undefined>;
    zoom: Zooming;
}

/** Keys, the wheel and keyboard focus, which only a browser has. */
export function useDeskControls(_controls: DeskControls): void {}
