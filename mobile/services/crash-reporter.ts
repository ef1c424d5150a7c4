import Constants from 'expo-constants';
import { type CrashReporter, noReporter } from './crash-reporter-types';

/** It sends traces alone, with no user id, and only after the user has switched it on. */
function crashlyticsReporter(): CrashReporter {
    // Loaded here, since importing it throws in a build without Firebase.
    const firebase: typeof import('@react-native-firebase/crashlytics') = require('@react-native-firebase/crashlytics');
    const crashlytics = firebase.getCrashlytics();
    return {
        isAvailable: true,
        isOn: () => crashlytics.isCrashlyticsCollectionEnabled,
        async setOn(isOn) {
            // Crashes from before the user agreed stay on the phone.
            if (isOn) await firebase.deleteUnsentReports(crashlytics);
            await firebase.setCrashlyticsCollectionEnabled(crashlytics, isOn);
        },
        record(error) {
            if (error instanceof Error) firebase.recordError(crashlytics, error);
        },
    };
}

export const crashReporter: CrashReporter = Constants.expoConfig?.extra?.hasFirebase
    ? crashlyticsReporter()
    : noReporter;
