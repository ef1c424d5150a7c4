import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';

/** Runs from 0 to 1 in `durationMs`, counting only the time while `isRunning`. */
export function useCountdown(
    durationMs: number,
    isRunning: boolean,
    onEnd: () => void
): Animated.Value {
    const [progress] = useState(() => new Animated.Value(0));
    const spentMs = useRef(0);
    const end = useEffectEvent(onEnd);
    useEffect(() => {
        if (!isRunning) return;
        const startedAt = Date.now();
        const duration = Math.max(0, durationMs - spentMs.current);
        const timer = setTimeout(end, duration);
        Animated.timing(progress, {
            toValue: 1,
            duration,
            easing: Easing.linear,
            useNativeDriver: false,
        }).start();
        return () => {
            spentMs.current += Date.now() - startedAt;
            clearTimeout(timer);
            progress.stopAnimation();
        };
    }, [durationMs, isRunning, progress]);
    return progress;
}
