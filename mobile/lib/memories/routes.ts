import type { FeatureRoutes } from '@/utils/screens';

export const memoryRoutes: FeatureRoutes = {};
