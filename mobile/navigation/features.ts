import { adminRoutes } from '@/lib/admin/routes';
import { albumRoutes } from '@/lib/albums/routes';
import { backupRoutes } from '@/lib/backup/routes';
import { importRoutes } from '@/lib/import/routes';
import { libraryTab } from '@/lib/library/routes';
import { linkRoutes } from '@/lib/links/routes';
import { mapRoutes } from '@/lib/map/routes';
import { memoryRoutes } from '@/lib/memories/routes';
import { peopleRoutes } from '@/lib/people/routes';
import { searchTab } from '@/lib/search/routes';
import { settingsTab } from '@/lib/settings/routes';
import { spaceRoutes, spaceTab } from '@/lib/spaces/routes';
import { syncRoutes } from '@/lib/sync/routes';
import { timelineTab } from '@/lib/timeline/routes';
import { trashRoutes } from '@/lib/trash/routes';
import { viewerRoutes } from '@/lib/viewer/routes';
import type { FeatureRoutes } from '@/utils/screens';

export const tabs = {
    Timeline: timelineTab,
    Search: searchTab,
    Library: libraryTab,
    Spaces: spaceTab,
    Settings: settingsTab,
};

export const features: Record<string, FeatureRoutes> = {
    viewerRoutes,
    importRoutes,
    syncRoutes,
    backupRoutes,
    peopleRoutes,
    mapRoutes,
    memoryRoutes,
    albumRoutes,
    spaceRoutes,
    linkRoutes,
    trashRoutes,
    adminRoutes,
};

export const screens = Object.values(features).flatMap((feature) =>
    Object.entries(feature.screens ?? {})
);
