// Sets up translation. A key that the English text lacks is a type error.
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React shows text as text, so escaping would put entities on the screen.
  interpolation: { escapeValue: false },
});

/** For code outside components. */
export const t = i18n.getFixedT(null, 'translation');
