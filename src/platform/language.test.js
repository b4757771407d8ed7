import { findBestLanguageTag } from 'react-native-localize';
import { getDeviceLanguage } from './language';

jest.mock('react-native-localize', () =>
  require('react-native-localize/mock/jest'),
);

it('returns the supported language that the phone prefers', () => {
  findBestLanguageTag.mockReturnValue({ languageTag: 'de', isRTL: false });

  expect(getDeviceLanguage()).toBe('de');
});

it('falls back to English', () => {
  findBestLanguageTag.mockReturnValue(undefined);

  expect(getDeviceLanguage()).toBe('en');
});
