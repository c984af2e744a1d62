import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as en from './en';
import * as fr from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Pass no `count` option to `t`: it selects a plural form with `Intl.PluralRules`, which Hermes lacks. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: { ...en } }, fr: { translation: { ...fr } } },
  lng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});
