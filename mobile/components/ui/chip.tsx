import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { classes } from '@/utils/classes';
import { Icon } from './icon';
import { Text } from './text';

interface Props {
    label: string;
    icon?: LucideIcon;
    isSet?: boolean;
    onPress(): void;
    onRemove?(): void;
}

/** A small pill, inverted when set. Its targets are taller than it looks. */
export function Chip({ label, icon, isSet, onPress, onRemove }: Props): ReactElement {
    const tone = isSet ? 'inverse' : 'ink';
    return (
        <View className="min-h-11 max-w-full flex-row">
            <View
                className={classes(
                    'absolute inset-x-0 inset-y-1.5 rounded-full',
                    isSet ? 'bg-ink' : 'bg-wash/20'
                )}
            />
            <Pressable
                role="button"
                onPress={() => onPress()}
                className={classes(
                    'shrink flex-row items-center gap-1.5 pl-3 active:opacity-60',
                    !onRemove && 'pr-3'
                )}
            >
                {icon && <Icon icon={icon} size={16} tone={tone} />}
                <Text variant="label" tone={tone} numberOfLines={1} className="shrink">
                    {label}
                </Text>
            </Pressable>
            {onRemove && (
                <Pressable
                    role="button"
                    aria-label={`Remove ${label}`}
                    hitSlop={6}
                    onPress={() => onRemove()}
                    className="w-8 items-center justify-center active:opacity-60"
                >
                    <Icon icon={X} size={16} tone={tone} />
                </Pressable>
            )}
        </View>
    );
}
