// A phone has no browser page around the app: see the web twin.
export function setPageTitle() {}
export function setPageLanguage() {}
export function setPageScheme() {}
export function warnBeforeUnload() {}
export function keepAppForOffline() {}
export function guardHistory() {}
