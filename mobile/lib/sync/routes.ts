import type { FeatureRoutes } from '@/utils/screens';

export const syncRoutes: FeatureRoutes = {};
