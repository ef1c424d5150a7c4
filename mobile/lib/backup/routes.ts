import type { FeatureRoutes } from '@/utils/screens';

export const backupRoutes: FeatureRoutes = {};
