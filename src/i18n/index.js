import { LANGUAGES, TRANSLATION_FORMATS } from '@arnika/domain';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import de from './de';
import en from './en';

const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, de: { translation: de } },
  lng: 'en',
  fallbackLng: 'en',
  supportedLngs: LANGUAGES,
  initAsync: false,
  // React Native renders strings as text, so there is no markup to escape.
  interpolation: { escapeValue: false },
});

for (const [name, formatValue] of Object.entries(TRANSLATION_FORMATS)) {
  i18n.services.formatter.add(name, formatValue);
}

export default i18n;
