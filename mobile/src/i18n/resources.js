import commonEn from './strings/en';
import commonRu from './strings/ru';

/** One namespace a feature. */
export const strings = {
  common: { en: commonEn, ru: commonRu },
};
