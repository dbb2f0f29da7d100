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
    // Reports made by native code would not pass through `beforeSend`.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
  });
}

export function setCrashUser(id) {
  if (started) Sentry.setUser(id ? { id } : null);
}

export function reportCrash(error) {
  if (started) Sentry.captureException(error);
  else console.error(error);
}
