import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/** Phones draw their own. */
export const headerBackIcon: NativeStackNavigationOptions['headerBackIcon'] = undefined;
