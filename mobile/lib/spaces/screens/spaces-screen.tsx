import type { ReactElement } from 'react';
import { Page } from '@/components/ui/page';

export function SpacesScreen(): ReactElement {
    return <Page title="Spaces">{null}</Page>;
}
