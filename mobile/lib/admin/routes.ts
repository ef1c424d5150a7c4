import type { FeatureRoutes } from '@/utils/screens';

export const adminRoutes: FeatureRoutes = {};
