import { ApiError } from '@gallery/api';
import type { UseQueryResult } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Animated, { useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { useColors } from '@/theme';
import { isOffline, messageOf } from '@/utils/errors';
import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';

interface NoticeProps {
    icon: LucideIcon;
    message: string;
    detail?: string;
    action?: { label: string; onPress(): void };
    children?: ReactNode;
}

/** Fills an empty place: an icon, a sentence, and what to do next. */
export function Notice({ icon, message, detail, action, children }: NoticeProps): ReactElement {
    return (
        <View className="max-w-md grow items-center justify-center gap-4 self-center px-10 py-10">
            <View className="opacity-50">
                <Icon icon={icon} size={112} strokeWidth={1} tone="soft" />
            </View>
            <View className="gap-1">
                <Text variant="strong" className="text-center">
                    {message}
                </Text>
                {detail ? (
                    <Text variant="detail" tone="soft" className="text-center">
                        {detail}
                    </Text>
                ) : null}
            </View>
            {action && <Button kind="tinted" {...action} />}
            {children}
        </View>
    );
}

/** Most answers come sooner than this, and a spinner that shows for a moment is only a flicker. */
const SPINNER_DELAY_MS = 250;

export function Loading(): ReactElement {
    const opacity = useSharedValue(0);
    useEffect(() => opacity.set(withDelay(SPINNER_DELAY_MS, withTiming(1))), [opacity]);
    return (
        <View className="grow items-center justify-center p-10">
            <Animated.View style={{ opacity }}>
                <ActivityIndicator aria-label="Loading" color={useColors().inkSoft} />
            </Animated.View>
        </View>
    );
}

/** Not allowed, or gone: asking again changes nothing. */
const isSettled = (error: unknown): boolean =>
    error instanceof ApiError && (error.code === 'forbidden' || error.code === 'not_found');

interface FailureProps {
    error: unknown;
    onRetry(): void;
    /** Such as "Search needs the server". */
    offlineMessage?: string;
}

export function Failure({
    error,
    onRetry,
    offlineMessage = 'Offline',
}: FailureProps): ReactElement {
    const action = { label: 'Retry', onPress: onRetry };
    return isOffline(error) ? (
        <Notice
            icon={CloudOff}
            message={offlineMessage}
            detail="This comes back when your server can be reached."
            action={action}
        />
    ) : (
        <Notice
            icon={TriangleAlert}
            message={messageOf(error)}
            action={isSettled(error) ? undefined : action}
        />
    );
}

interface LoadedProps<Data> extends Pick<FailureProps, 'offlineMessage'> {
    query: UseQueryResult<Data>;
    children(data: Data): ReactNode;
}

/** Draws a query's data, or else its loading, offline or error state. Going offline keeps the data. */
export function Loaded<Data>({ query, offlineMessage, children }: LoadedProps<Data>): ReactNode {
    const { data, error, refetch } = query;
    if (data !== undefined && (!error || isOffline(error))) return children(data);
    if (error) return <Failure error={error} onRetry={refetch} offlineMessage={offlineMessage} />;
    return <Loading />;
}
