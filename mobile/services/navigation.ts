import { createNavigationContainerRef } from '@react-navigation/native';

/** For code that is no component, such as an action on a selection. */
export const rootNavigation = createNavigationContainerRef();
