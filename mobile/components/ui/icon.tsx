import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useColors } from '@/theme';
import type { Tone } from './text';

export function useToneColor(tone: Tone): string {
    const { ink, inkSoft, action, danger, surface } = useColors();
    return { ink, soft: inkSoft, action, danger, inverse: surface, white: '#FFFFFF' }[tone];
}

/** A browser would squeeze it beside long text. */
const KEEPS_SIZE = { flexShrink: 0 };

interface Props {
    /** Import each icon by itself, as `lucide-react-native/icons/cloud`. */
    icon: LucideIcon;
    size?: number;
    tone?: Tone;
    strokeWidth?: number;
    isFilled?: boolean;
}

export function Icon({
    icon: Glyph,
    size = 24,
    tone = 'ink',
    strokeWidth = 2,
    isFilled,
}: Props): ReactElement {
    const color = useToneColor(tone);
    return (
        <Glyph
            aria-hidden
            size={size}
            color={color}
            strokeWidth={strokeWidth}
            style={KEEPS_SIZE}
            fill={isFilled ? color : 'none'}
        />
    );
}
