import type { FeatureRoutes } from '@/utils/screens';

export const trashRoutes: FeatureRoutes = {};
