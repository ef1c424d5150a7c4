import { useCallback, useEffect, useRef, useState } from 'react';

const IDLE_MS = 3000;

export interface ChromeState {
    isShown: boolean;
    toggle(): void;
    show(): void;
    /** The user stirs, which brings back controls that left by themselves. */
    wake(): void;
}

/** The controls go and come with a tap, and also leave a playing video alone after a while. */
export function useChrome(isPlaying: boolean): ChromeState {
    const [isWanted, setIsWanted] = useState(true);
    const [isIdle, setIsIdle] = useState(false);
    const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
    const wake = useCallback(() => {
        clearTimeout(timer.current);
        setIsIdle(false);
        if (isPlaying) timer.current = setTimeout(() => setIsIdle(true), IDLE_MS);
    }, [isPlaying]);
    useEffect(() => {
        wake();
        return () => clearTimeout(timer.current);
    }, [wake]);

    const isShown = isWanted && !isIdle;
    function want(is: boolean): void {
        setIsWanted(is);
        wake();
    }
    return { isShown, wake, toggle: () => want(!isShown), show: () => want(true) };
}
