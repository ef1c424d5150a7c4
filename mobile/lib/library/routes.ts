import type { Tab } from '@/utils/screens';
import { LibraryScreen } from './screens/library-screen';

export const libraryTab: Tab<'Library'> = { component: LibraryScreen, path: 'library' };
