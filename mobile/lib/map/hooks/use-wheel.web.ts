import { type RefObject, useEffect, useEffectEvent } from 'react';
import type { View } from 'react-native';
import type { Point } from '@/components/media/types';

import { pinchFocus } from '../utils/pinch-focus';

const PIXELS_PER_STEP = 200;

/** A trackpad's pinch arrives as a wheel with Control held, in much smaller moves. */
const PINCH_PIXELS_PER_STEP = 60;

export function useWheel(
    view: RefObject<View | null>,
    onZoom: (steps: number, at: Point) => void
): void {
    const zoom = useEffectEvent(onZoom);
    useEffect(() => {
        const element = view.current as unknown as HTMLElement;
        function onWheel(event: WheelEvent): void {
            event.preventDefault();

            const steps = -event.deltaY / (event.ctrlKey ? PINCH_PIXELS_PER_STEP : PIXELS_PER_STEP);
            zoom(steps, pinchFocus(view.current, { x: event.clientX, y: event.clientY }));
        }
        element.addEventListener('wheel', onWheel, { passive: false });
        return () => element.removeEventListener('wheel', onWheel);
    }, [view]);
}
