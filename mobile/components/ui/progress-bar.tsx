import type { ReactElement } from 'react';
import { View } from 'react-native';

/** `fraction` runs from 0 to 1. */
export function ProgressBar({
    fraction,
    label,
}: {
    fraction: number;
    label: string;
}): ReactElement {
    const percent = Math.round(Math.min(1, fraction || 0) * 100);
    return (
        <View
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            className="h-1 overflow-hidden rounded-full bg-line"
        >
            <View className="h-1 bg-action" style={{ width: `${percent}%` }} />
        </View>
    );
}
