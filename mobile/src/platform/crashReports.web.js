import { PRIVATE_OPTIONS } from './scrubCrash';

let sentry = null;

/** Sentry is a download of its own, made only where a DSN is set. */
export function startCrashReports(dsn) {
  if (!dsn) return;
  sentry ??= import('@sentry/react-native').then((loaded) => {
    loaded.init({ dsn, ...PRIVATE_OPTIONS, enableAutoSessionTracking: false, enableAutoPerformanceTracing: false });
    return loaded;
  });
}

export function setCrashUser(id) {
  sentry?.then((loaded) => loaded.setUser(id ? { id } : null));
}

export function reportCrash(error) {
  if (sentry) sentry.then((loaded) => loaded.captureException(error));
  else console.error(error);
}
