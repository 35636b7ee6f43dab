import { createInstance } from 'i18next';
import ar from './ar';
import de from './de';
import en from './en';
import es from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

i18n.init({
  resources: {
    en: { translation: en },
    es: { translation: es },
    de: { translation: de },
    ar: { translation: ar },
  },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders strings as text, so escaping would show entities.
  interpolation: { escapeValue: false },
});
