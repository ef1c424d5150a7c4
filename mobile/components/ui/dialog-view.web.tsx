import { type ReactElement, useEffect, useRef, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { classes } from '@/utils/classes';

/** At either end of the uppermost dialog, Tab goes round to the other. */
function keepTabWithin(dialog: HTMLElement, event: KeyboardEvent): void {
    const isUppermost = [...document.querySelectorAll('[role=dialog]')].at(-1) === dialog;
    if (event.key !== 'Tab' || !isUppermost) return;
    const stops = [...dialog.querySelectorAll<HTMLElement>(':not(:disabled)')].filter(
        (element) => element.tabIndex >= 0
    );
    if (event.shiftKey) stops.reverse();
    const at = stops.indexOf(document.activeElement as HTMLElement);
    if (at >= 0 && at < stops.length - 1) return;
    event.preventDefault();
    stops[0]?.focus();
}

/** Takes the keyboard's focus unless a field in it has, holds it, and gives it back when it goes. */
export function DialogView({ className, ...props }: ViewProps): ReactElement {
    const view = useRef<View>(null);
    const [opener] = useState(() => document.activeElement as HTMLElement | null);
    useEffect(() => {
        const dialog = view.current as unknown as HTMLElement;
        if (!dialog.contains(document.activeElement)) dialog.focus({ preventScroll: true });
        const onKey = (event: KeyboardEvent): void => keepTabWithin(dialog, event);
        addEventListener('keydown', onKey, { capture: true });
        return () => {
            removeEventListener('keydown', onKey, { capture: true });
            if (document.activeElement === document.body) opener?.focus({ preventScroll: true });
        };
    }, [opener]);
    return (
        <View {...props} ref={view} tabIndex={-1} className={classes(className, 'outline-none')} />
    );
}
