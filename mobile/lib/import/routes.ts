import type { FeatureRoutes } from '@/utils/screens';

export const importRoutes: FeatureRoutes = {};
