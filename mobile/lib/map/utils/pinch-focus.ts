import type { View } from 'react-native';
import type { Point } from '@/components/media/types';

/** The middle of a pinch, within the view that is pinched. */
export const pinchFocus = (_view: View | null, reported: Point): Point => reported;
