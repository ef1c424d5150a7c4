import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Android's Back button, or the Escape key, goes to the latest active caller alone. */
export function useEscape(isActive: boolean, onEscape: () => void): void {
    const leave = useEffectEvent(onEscape);
    useEffect(() => {
        if (!isActive) return;
        const listener = BackHandler.addEventListener('hardwareBackPress', () => {
            leave();
            return true;
        });
        return () => listener.remove();
    }, [isActive]);
}
