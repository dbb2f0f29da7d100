export function setPageTitle(title) {
  document.title = title ? `${title} · EWMS` : 'EWMS';
}

export function setPageLanguage(language) {
  document.documentElement.lang = language;
}

/** Gives scroll bars and the browser's own date pickers the app's theme. */
export function setPageScheme(scheme) {
  document.documentElement.style.colorScheme = scheme;
}

/** Makes the browser ask before a reload or close. Returns a function that stops it. */
export function warnBeforeUnload() {
  const ask = (event) => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}

/** Browsers allow this only over HTTPS or on localhost; elsewhere a reload needs the server. */
export function keepAppForOffline() {
  if (!__DEV__) navigator.serviceWorker?.register('/offline.js').catch(() => {});
}

/** Holds up Back and Forward whenever `ask` returns a promise, and goes on if that says yes. Returns a function that stops it. */
export function guardHistory(ask) {
  async function intercept(event) {
    const answer = event.navigationType === 'traverse' && event.cancelable && ask();
    if (!answer) return;
    const { key } = event.destination;
    event.preventDefault();
    if (await answer) window.navigation.traverseTo(key);
  }
  window.navigation?.addEventListener('navigate', intercept);
  return () => window.navigation?.removeEventListener('navigate', intercept);
}
