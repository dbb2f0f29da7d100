import '../platform/plurals';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { setPageLanguage } from '../platform/page';
import { useSettings } from '../settings';
import { strings } from './resources';

export const LANGUAGES = { en: 'English', ru: 'Русский' };

/** Each feature's strings, and all their translations of error codes together under `errors`. */
function namespacesOf(language) {
  const namespaces = Object.entries(strings).map(([name, texts]) => [name, texts[language]]);
  const errors = Object.assign({}, ...namespaces.map(([, texts]) => texts.errors));
  return { ...Object.fromEntries(namespaces), errors };
}

function chosenLanguage() {
  const wanted = [useSettings.getState().language, ...getLocales().map((locale) => locale.languageCode)];
  return wanted.find((language) => language in LANGUAGES) ?? 'en';
}

export const i18n = createInstance();

i18n.on('languageChanged', setPageLanguage);
i18n.use(initReactI18next).init({
  resources: Object.fromEntries(Object.keys(LANGUAGES).map((language) => [language, namespacesOf(language)])),
  lng: chosenLanguage(),
  fallbackLng: 'en',
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  // React already treats every value as text.
  interpolation: { escapeValue: false },
});

useSettings.subscribe(() => {
  if (chosenLanguage() !== i18n.language) i18n.changeLanguage(chosenLanguage());
});
