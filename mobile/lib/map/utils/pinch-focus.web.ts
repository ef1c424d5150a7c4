import type { View } from 'react-native';
import type { Point } from '@/components/media/types';

/** In browsers, gesture-handler reports a pinch within the window, as the wheel does. */
export function pinchFocus(view: View | null, { x, y }: Point): Point {
    const { left = 0, top = 0 } = view?.getBoundingClientRect() ?? {};
    return { x: x - left, y: y - top };
}
