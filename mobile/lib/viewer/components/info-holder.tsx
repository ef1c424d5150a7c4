import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useEscape } from '@/hooks/use-escape';
import { useIsWide } from '@/theme';
import { Info, type InfoProps } from './info';

export const PANEL_WIDTH = 380;

interface Props extends Omit<InfoProps, 'onLeave'> {
    isOpen: boolean;
    onClose(): void;
}

/** A sheet on a phone. On a wide screen it stands beside the picture, and stays open from one to the next. */
export function InfoHolder({ isOpen, onClose, ...info }: Props): ReactElement | null {
    const isWide = useIsWide();
    const { top, bottom } = useSafeAreaInsets();
    useEscape(isWide && isOpen, onClose);
    const content = <Info {...info} onLeave={onClose} />;
    if (!isWide) {
        return (
            <Sheet isOpen={isOpen} onClose={onClose} title="Info">
                <View className="-mx-4 -mt-2">{content}</View>
            </Sheet>
        );
    }
    if (!isOpen) return null;
    return (
        <View
            role="complementary"
            aria-label="Info"
            className="bg-surface"
            style={{ width: PANEL_WIDTH, paddingTop: top }}
        >
            <View className="flex-row items-center justify-between py-2 pl-4 pr-3">
                <Text variant="heading" role="heading">
                    Info
                </Text>
                <IconButton icon={X} label="Close info" onPress={onClose} />
            </View>
            <ScrollView contentContainerStyle={{ paddingBottom: bottom + 16 }}>
                {content}
            </ScrollView>
        </View>
    );
}
