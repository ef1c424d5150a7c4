import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { classes } from '@/utils/classes';

/** Dark and round, for white text over photos. */
export function FloatingPill({ className, ...props }: ViewProps): ReactElement {
    return (
        <View
            {...props}
            className={classes(
                'flex-row items-center rounded-full border border-white/15 bg-[#1C1C1E]',
                className
            )}
        />
    );
}
