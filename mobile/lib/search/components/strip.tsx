import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

/** One row that scrolls sideways. A tap in it leaves the keyboard open. */
export function Strip({ label, children }: { label: string; children: ReactNode }): ReactElement {
    return (
        <View role="group" aria-label={label}>
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="always"
                contentContainerStyle={{ alignItems: 'center', gap: 8, paddingHorizontal: 16 }}
            >
                {children}
            </ScrollView>
        </View>
    );
}
