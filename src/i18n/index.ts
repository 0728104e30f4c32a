import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();

// Hermes lacks Intl.PluralRules. For the plain code "en", i18next then uses its own one/other rule.
void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native renders text literally, and the PDF escapes its own HTML.
  interpolation: { escapeValue: false },
});

/** For code outside components, which use `useTranslation`. */
export const t = i18n.t;
