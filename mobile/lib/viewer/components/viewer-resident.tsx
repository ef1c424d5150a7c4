import type { ReactElement } from 'react';
import { DateSheet } from '@/lib/selection/components/date-sheet';
import { useViewerOpening } from '../open';

export function ViewerResident(): ReactElement {
    useViewerOpening();
    return <DateSheet />;
}
