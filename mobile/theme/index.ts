import { useColorScheme, useWindowDimensions } from 'react-native';
import { type Palette, palettes } from './colors';

export { type Tint, tints } from './colors';

export const useIsDark = (): boolean => useColorScheme() === 'dark';

/** For props that take a colour. Styles use Tailwind's classes. */
export const useColors = (): Palette => palettes[useIsDark() ? 'dark' : 'light'];

/** From this width on, the tabs stand at the left. */
export const useIsWide = (): boolean => useWindowDimensions().width >= 900;

/** In a browser, the first frame after a long task is dated before the start, and would move backwards. */
function easeOut(share: number): number {
    'worklet';
    return 1 - (1 - Math.max(0, share)) ** 3;
}

export const motion = {
    quick: { duration: 200, easing: easeOut },
    flight: { duration: 240, easing: easeOut },
    bar: { damping: 20, stiffness: 200, mass: 0.5 },
    appear: { damping: 18, stiffness: 200, mass: 1 },
};

/** The font of all other text. In a browser the stack's header has a list of its own. */
export const headerFont = { fontFamily: 'System', fontWeight: '600' } as const;
