import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import adult from './adult';
import child from './child';
import spoken from './spoken';
import trophies from './trophies';

const translation = { ...child, adult, spoken, trophies };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

i18next.use(initReactI18next).init({
  lng: 'de',
  resources: { de: { translation } },
  initAsync: false,
  // React Native draws text as text, so escaping would only show entities.
  interpolation: { escapeValue: false },
});

export default i18next;
