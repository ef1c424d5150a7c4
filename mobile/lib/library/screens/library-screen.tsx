import type { ReactElement } from 'react';
import { Page } from '@/components/ui/page';

export function LibraryScreen(): ReactElement {
    return <Page title="Library">{null}</Page>;
}
