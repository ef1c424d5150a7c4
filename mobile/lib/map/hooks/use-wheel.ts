import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { Point } from '@/components/media/types';

export function useWheel(
    _view: RefObject<View | null>,
    _onZoom: (steps: number, at: Point) => void
): void {}
