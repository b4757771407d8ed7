import { LANGUAGES, TRANSLATION_FORMATS } from '@arnika/domain';
import deChatErrors from '@arnika/domain/locales/de/chat.json';
import enChatErrors from '@arnika/domain/locales/en/chat.json';
import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';
import de from './de.json';
import en from './en.json';

const STORAGE_KEY = 'arnika-console-language';

function getInitialLanguage() {
  const candidates = [
    localStorage.getItem(STORAGE_KEY),
    ...navigator.languages.map(tag => tag.slice(0, 2)),
  ];
  return candidates.find(language => LANGUAGES.includes(language)) ?? 'en';
}

export function chooseLanguage(language) {
  localStorage.setItem(STORAGE_KEY, language);
  i18n.changeLanguage(language);
}

/** The console's text for a violation or an ApiError, or else the server's. */
export function translateError({ code, message, values }) {
  const key = `errors.${code}`;
  return i18n.exists(key) ? i18n.t(key, values) : message;
}

i18n.on('languageChanged', language => {
  document.documentElement.lang = language;
});

i18n.use(initReactI18next).init({
  lng: getInitialLanguage(),
  resources: {
    en: { translation: { ...en, errors: { ...en.errors, ...enChatErrors } } },
    de: { translation: { ...de, errors: { ...de.errors, ...deChatErrors } } },
  },
  // React escapes text itself.
  interpolation: { escapeValue: false },
});

for (const [name, formatValue] of Object.entries(TRANSLATION_FORMATS)) {
  i18n.services.formatter.add(name, formatValue);
}

export default i18n;
