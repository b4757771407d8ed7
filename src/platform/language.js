import { findBestLanguageTag } from 'react-native-localize';

export function getDeviceLanguage() {
  return findBestLanguageTag(['en', 'de'])?.languageTag ?? 'en';
}
