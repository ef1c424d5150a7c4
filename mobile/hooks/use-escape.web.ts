import { useEffect, useEffectEvent } from 'react';

const active: (() => void)[] = [];

// While capturing, since text fields keep their keys from bubbling.
addEventListener(
    'keydown',
    (event) => {
        if (event.key !== 'Escape' || active.length === 0) return;
        event.stopImmediatePropagation();
        active.at(-1)?.();
    },
    { capture: true }
);

export function useEscape(isActive: boolean, onEscape: () => void): void {
    const leave = useEffectEvent(onEscape);
    useEffect(() => {
        if (!isActive) return;
        const handler = (): void => leave();
        active.push(handler);
        return () => void active.splice(active.indexOf(handler), 1);
    }, [isActive]);
}
