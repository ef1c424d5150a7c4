import type { FeatureRoutes } from '@/utils/screens';

export const viewerRoutes: FeatureRoutes = {};
