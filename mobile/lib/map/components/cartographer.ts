import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { Cartographer } from '../types';
import { google } from './google';
import { outline } from './outline';

/** Google's view crashes in a build that has no key. */
export const cartographer = (): Cartographer =>
    Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS] ? google : outline;
