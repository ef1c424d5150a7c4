import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useIsOffline } from '@/stores/connection';
import { useStanding } from '../use-standing';

/** For Timeline's header. It speaks up only when backup has stalled. */
export function BackupIndicator(): ReactElement {
    const navigation = useNavigation();
    const { kind, text, icon } = useStanding();
    // The header then says "Offline" itself, and has no room for both.
    const isOffline = useIsOffline();
    const isStalled = kind === 'stalled';
    return (
        <Pressable
            role="button"
            aria-label={`Backup status: ${text}`}
            onPress={() => navigation.navigate('BackupStatus')}
            className="min-h-11 min-w-11 shrink flex-row items-center justify-center gap-1.5 px-2.5 active:opacity-60"
        >
            {isStalled && !isOffline && (
                <Text
                    variant="badge"
                    tone="danger"
                    numberOfLines={2}
                    className="max-w-20 shrink text-right"
                >
                    {text}
                </Text>
            )}
            <Icon icon={icon} tone={isStalled ? 'danger' : 'ink'} />
        </Pressable>
    );
}
