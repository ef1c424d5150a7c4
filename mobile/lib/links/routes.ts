import type { FeatureRoutes } from '@/utils/screens';

export const linkRoutes: FeatureRoutes = {};
