import { apiUrl } from '../api/address';
import { PRIVATE_OPTIONS } from './scrubCrash';

// Only those that catch errors: others send sessions and timings, which do not pass through `beforeSend`.
const INTEGRATIONS = ['GlobalHandlers', 'BrowserApiErrors', 'Dedupe'];

let sentry = Promise.resolve(null);

async function load() {
  const { sentryDsn } = await (await fetch(apiUrl('/health'))).json();
  if (!sentryDsn) return null;
  const loaded = await import('@sentry/react-native');
  loaded.init({
    dsn: sentryDsn,
    ...PRIVATE_OPTIONS,
    integrations: (defaults) => defaults.filter(({ name }) => INTEGRATIONS.includes(name)),
  });
  return loaded;
}

/** The web app comes ready built, so its server names the DSN. Sentry is a download of its own, made only then. */
export function startCrashReports() {
  sentry = load().catch(() => null);
}

export function setCrashUser(id) {
  sentry.then((loaded) => loaded?.setUser(id ? { id } : null));
}

export function reportCrash(error) {
  console.error(error);
  sentry.then((loaded) => loaded?.captureException(error));
}
