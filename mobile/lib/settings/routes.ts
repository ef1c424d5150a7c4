import type { Tab } from '@/utils/screens';
import { SettingsScreen } from './screens/settings-screen';

declare global {
    interface TabParams {
        Settings: undefined;
    }
}

export const settingsTab: Tab<'Settings'> = { component: SettingsScreen, path: 'settings' };
