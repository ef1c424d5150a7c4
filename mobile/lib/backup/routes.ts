import type { FeatureRoutes } from '@/utils/screens';
import { BackupKeeper, SetupScreen, StatusScreen } from './index';

declare global {
    interface ScreenParams {
        BackupSetup: undefined;
        BackupStatus: undefined;
    }
}

export const backupRoutes: FeatureRoutes = {
    screens: {
        BackupSetup: {
            component: SetupScreen,
            path: 'backup/setup',
            options: { title: 'Backup Setup' },
        },
        BackupStatus: {
            component: StatusScreen,
            path: 'backup',
            options: { title: 'Backup Status' },
        },
    },
    Resident: BackupKeeper,
};
