import type { ReactNode } from 'react';
import type { Grid } from '../control/grid';

export interface TileFrameProps {
    grid: Grid;
    cell: number;
    id?: string;
    label: string;
    /** Otherwise it stands for a month or a day, and cannot be selected. */
    isPhoto: boolean;
    isChosen?: boolean;
    isFocused: boolean;
    style: { left: number; top: number; width: number; height: number; backgroundColor?: string };
    children: ReactNode;
}
