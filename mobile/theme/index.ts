import { useColorScheme, useWindowDimensions } from 'react-native';
import { type Palette, palettes } from './colors';

export { type Tint, tints } from './colors';

export const useIsDark = (): boolean => useColorScheme() === 'dark';

/** For props that take a colour. Styles use Tailwind's classes. */
export const useColors = (): Palette => palettes[useIsDark() ? 'dark' : 'light'];

/** From this width on, the tabs stand at the left. */
export const useIsWide = (): boolean => useWindowDimensions().width >= 900;

export const motion = {
    quick: { duration: 200 },
    gentle: { duration: 300 },
    bar: { damping: 20, stiffness: 200, mass: 0.5 },
    appear: { damping: 18, stiffness: 200, mass: 1 },
};

/** The font of all other text. In a browser the stack's header has a list of its own. */
export const headerFont = { fontFamily: 'System', fontWeight: '600' } as const;
