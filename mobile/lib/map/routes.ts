import type { FeatureRoutes } from '@/utils/screens';

export const mapRoutes: FeatureRoutes = {};
