import type { Tab } from '@/utils/screens';
import { SearchScreen } from './screens/search-screen';

declare global {
    interface TabParams {
        /** `q` is the text, and `like` the photo of "More like this". */
        Search: { q?: string; like?: string } | undefined;
    }
}

export const searchTab: Tab<'Search'> = { component: SearchScreen, path: 'search' };
