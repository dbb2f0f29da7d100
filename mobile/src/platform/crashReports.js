import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import { PRIVATE_OPTIONS } from './scrubCrash';

let started = false;

/** The DSN is SENTRY_DSN as it was when the app was built. */
export function startCrashReports(dsn = Constants.expoConfig?.extra?.sentryDsn) {
  if (!dsn) return;
  started = true;
  Sentry.init({
    dsn,
    ...PRIVATE_OPTIONS,
    release: Constants.expoConfig?.version,
    // Reports made by native code would not pass through `beforeSend`, and no narrower option stops those of a
    // frozen app on Android 11 and later.
    enableNative: false,
    enableNativeNagger: false,
  });
}

export function setCrashUser(id) {
  if (started) Sentry.setUser(id ? { id } : null);
}

export function reportCrash(error) {
  if (started) Sentry.captureException(error);
  else console.error(error);
}
