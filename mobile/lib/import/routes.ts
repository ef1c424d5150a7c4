import type { FeatureRoutes } from '@/utils/screens';
import { ImportResident } from './components/import-resident';

export const importRoutes: FeatureRoutes = { Resident: ImportResident };
