import type { ReactElement } from 'react';
import { Page } from '@/components/ui/page';

export function SettingsScreen(): ReactElement {
    return <Page title="Settings">{null}</Page>;
}
