import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** What FlashList positions and measures. Rows hang over its edges, so it takes no taps itself. */
export function BandCell({ style, ...props }: ViewProps): ReactElement {
    return <View {...props} style={[style, { pointerEvents: 'box-none' }]} />;
}
