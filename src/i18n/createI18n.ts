import { createInstance, type i18n } from 'i18next';
import * as en from './en';
import * as es from './es';
import type { Language } from './languages';
import * as pt from './pt';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    // Metro evaluates a namespace on first access; a spread would access all.
    resources: { en, es, pt },
    initAsync: false,
    // React Native renders plain text, so HTML escaping would corrupt values.
    interpolation: { escapeValue: false },
  });
  return instance;
}
