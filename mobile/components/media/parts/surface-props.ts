import type { ReactNode } from 'react';

export interface SurfaceProps {
    /** Keys are for the grid of the screen in front only. */
    hasKeyboard: boolean;
    onRefresh?(): void;
    children: ReactNode;
}

export const LONG_PRESS_MS = 350;
