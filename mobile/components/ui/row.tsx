import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { Pressable, Switch, View } from 'react-native';
import { type Tint, tints, useColors } from '@/theme';
import { Icon } from './icon';
import { Text, type Tone } from './text';

export interface RowProps {
    title: string;
    subtitle?: string;
    /** Grey text at the right. */
    value?: string;
    icon?: LucideIcon;
    /** Puts the icon on a coloured tile. */
    tint?: Tint;
    tone?: Tone;
    left?: ReactNode;
    right?: ReactNode;
    onPress?(): void;
    /** The row leads to another screen. */
    hasChevron?: boolean;
}

export function Row({
    title,
    subtitle,
    value,
    icon,
    tint,
    tone,
    left,
    right,
    onPress,
    hasChevron,
}: RowProps): ReactElement {
    const content = (
        <>
            {left}
            {icon && tint && (
                <View
                    className="h-7 w-7 items-center justify-center rounded-md"
                    style={{ backgroundColor: tints[tint] }}
                >
                    <Icon icon={icon} size={17} tone="white" />
                </View>
            )}
            {icon && !tint && <Icon icon={icon} tone={tone} />}
            <View className="flex-1">
                <Text tone={tone} numberOfLines={2}>
                    {title}
                </Text>
                {subtitle ? (
                    <Text variant="detail" tone="soft">
                        {subtitle}
                    </Text>
                ) : null}
            </View>
            {value ? (
                <Text tone="soft" numberOfLines={1} className="max-w-[55%]">
                    {value}
                </Text>
            ) : null}
            {hasChevron && <Icon icon={ChevronRight} size={18} tone="soft" />}
        </>
    );
    const layout = 'min-h-12 flex-1 flex-row items-center gap-3 px-4 py-2.5';
    return (
        <View className="flex-row items-center">
            {onPress ? (
                <Pressable
                    role="button"
                    onPress={() => onPress()}
                    className={`${layout} web:-outline-offset-4 web:hover:bg-wash/10 active:bg-wash/20`}
                >
                    {content}
                </Pressable>
            ) : (
                <View className={layout}>{content}</View>
            )}
            {right && <View className="flex-row items-center pr-3">{right}</View>}
        </View>
    );
}

export function SwitchRow({
    isOn,
    onChange,
    ...row
}: RowProps & { isOn: boolean; onChange(isOn: boolean): void }): ReactElement {
    const { edge, actionFill } = useColors();
    // The browser's switch has its own name for the colour of the knob when on.
    const knob = { thumbColor: '#FFFFFF', activeThumbColor: '#FFFFFF' };
    return (
        <Row
            {...row}
            right={
                <Switch
                    aria-label={row.title}
                    value={isOn}
                    onValueChange={onChange}
                    trackColor={{ false: edge, true: actionFill }}
                    {...knob}
                />
            }
        />
    );
}

/** An inset group of rows, as in the phone's own settings. */
export function RowGroup({
    title,
    footer,
    children,
}: {
    title?: string;
    footer?: string;
    children: ReactNode;
}): ReactElement {
    return (
        <View className="gap-1.5">
            {title && (
                <Text variant="note" tone="soft" role="heading" className="px-4 uppercase">
                    {title}
                </Text>
            )}
            <View className="overflow-hidden rounded-[10px] bg-surface">
                {Children.toArray(children)
                    .filter(isValidElement)
                    .map((row, index) => (
                        <Fragment key={row.key}>
                            {index > 0 && <View className="ml-4 h-px bg-line" />}
                            {row}
                        </Fragment>
                    ))}
            </View>
            {footer && (
                <Text variant="note" tone="soft" className="px-4">
                    {footer}
                </Text>
            )}
        </View>
    );
}
