import type { FeatureRoutes } from '@/utils/screens';
import { lookForChanges } from './library';
import { useWhileInFront } from './use-while-in-front';

const POLL_MS = 4000;

function LibraryWatch(): null {
    useWhileInFront(POLL_MS, lookForChanges);
    return null;
}

export const syncRoutes: FeatureRoutes = { Resident: LibraryWatch };
