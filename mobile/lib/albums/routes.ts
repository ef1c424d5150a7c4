import type { FeatureRoutes } from '@/utils/screens';

export const albumRoutes: FeatureRoutes = {};
