import type * as Phone from './pageLanguage';

export const declareLanguage: typeof Phone.declareLanguage = language => {
  document.documentElement.lang = language;
};
