import { type ReactElement, useEffect, useRef, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { classes } from '@/utils/classes';

/** Takes the keyboard's focus unless a field in it has, and gives it back when it goes. */
export function DialogView({ className, ...props }: ViewProps): ReactElement {
    const view = useRef<View>(null);
    const [opener] = useState(() => document.activeElement as HTMLElement | null);
    useEffect(() => {
        const dialog = view.current as unknown as HTMLElement;
        if (!dialog.contains(document.activeElement)) dialog.focus({ preventScroll: true });
        return () => {
            if (document.activeElement === document.body) opener?.focus({ preventScroll: true });
        };
    }, [opener]);
    return (
        <View {...props} ref={view} tabIndex={-1} className={classes(className, 'outline-none')} />
    );
}
