import type { ReactElement } from 'react';
import { Page } from '@/components/ui/page';

export function TimelineScreen(): ReactElement {
    return <Page title="Timeline">{null}</Page>;
}
