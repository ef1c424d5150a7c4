import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

export interface StageNoticeProps {
    icon: LucideIcon;
    message: string;
    detail?: string | null;
    action?: { label: string; onPress(): void };
}

/** Legible over the black stage and over a thumbnail alike. Swipes pass through, but for its button. */
export function StageNotice({ icon, message, detail, action }: StageNoticeProps): ReactElement {
    return (
        <View
            pointerEvents="box-none"
            className="absolute inset-0 items-center justify-center gap-3 px-12"
        >
            <View
                pointerEvents="none"
                role="status"
                className="max-w-sm items-center gap-2 rounded-2xl bg-black/70 px-6 py-4"
            >
                <Icon icon={icon} size={48} strokeWidth={1.25} tone="white" />
                <Text variant="strong" tone="white" className="text-center">
                    {message}
                </Text>
                {detail ? (
                    <Text variant="detail" tone="white" className="text-center opacity-80">
                        {detail}
                    </Text>
                ) : null}
            </View>
            {action && <Button {...action} />}
        </View>
    );
}
