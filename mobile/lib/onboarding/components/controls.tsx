import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, TextInput, type TextInputProps, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { classes } from '@/utils/classes';

export function Hint({ text, isError }: { text?: string; isError?: boolean }): ReactElement | null {
    if (!text) return null;
    return (
        <Text
            variant="note"
            role={isError ? 'alert' : undefined}
            className={classes('px-5', isError ? 'text-[#FF7A70]' : 'text-white/70')}
        >
            {text}
        </Text>
    );
}

export function PillField({
    label,
    error,
    ...input
}: TextInputProps & { label: string; error?: string }): ReactElement {
    return (
        <View className="gap-1">
            <Text variant="note" aria-hidden className="px-5 text-white/70">
                {label}
            </Text>
            <TextInput
                aria-label={label}
                placeholderTextColor="#9A9AA0"
                keyboardAppearance="dark"
                className="min-h-[50px] rounded-full border border-white/20 bg-white/10 px-5 text-[20px] text-white focus:border-white/70"
                {...input}
            />
            <Hint text={error} isError />
        </View>
    );
}

interface ButtonProps {
    label: string;
    onPress(): void;
    isMain?: boolean;
    isBusy?: boolean;
}

export function StageButton({ label, onPress, isMain, isBusy }: ButtonProps): ReactElement {
    return (
        <Pressable
            role="button"
            aria-label={label}
            aria-busy={isBusy}
            onPress={() => onPress()}
            className={classes(
                'min-h-[50px] items-center justify-center rounded-[20px] active:opacity-80',
                isMain ? 'mt-3 bg-white' : 'bg-black/40'
            )}
        >
            {isBusy ? (
                <ActivityIndicator color="#000000" />
            ) : (
                <Text variant="strong" className={isMain ? 'text-black' : 'text-white'}>
                    {label}
                </Text>
            )}
        </Pressable>
    );
}
