import type { FeatureRoutes } from '@/utils/screens';

export const peopleRoutes: FeatureRoutes = {};
