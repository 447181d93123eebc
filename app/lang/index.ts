import { createInstance } from 'i18next';
import { en } from './en';
import { it } from './it';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: { en: { translation: en }, it: { translation: it } },
  // React escapes text, and the order document escapes each string that it renders.
  interpolation: { escapeValue: false },
});
