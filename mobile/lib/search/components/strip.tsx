import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

interface Props {
    label: string;
    /** The space before its first item. */
    inset?: number;
    children: ReactNode;
}

/** One row that scrolls sideways. A tap in it leaves the keyboard open. */
export function Strip({ label, inset = 16, children }: Props): ReactElement {
    return (
        <View role="group" aria-label={label}>
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="always"
                contentContainerStyle={{
                    alignItems: 'center',
                    gap: 8,
                    paddingLeft: inset,
                    paddingRight: 16,
                }}
            >
                {children}
            </ScrollView>
        </View>
    );
}
