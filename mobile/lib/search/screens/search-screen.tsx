import type { ReactElement } from 'react';
import { Page } from '@/components/ui/page';

export function SearchScreen(): ReactElement {
    return <Page title="Search">{null}</Page>;
}
