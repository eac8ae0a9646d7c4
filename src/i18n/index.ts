import { createInstance } from 'i18next';

import { en } from '../locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();

// Hermes has no Intl.PluralRules, so i18next applies its built-in one/other rule, which is correct
// for English. A language with other plural categories requires a polyfill.
void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React renders strings as text, so HTML escaping would corrupt names such as "Q&A".
  interpolation: { escapeValue: false },
});

/** Translates a typed key such as `common.actions.retry`, inside or outside React. */
export const t = i18n.t;
