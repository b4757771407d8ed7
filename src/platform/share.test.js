import { Platform } from 'react-native';
import Share from 'react-native-share';
import { shareFile, shareText } from './share';

// The library ships no mock.
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = {
  fileName: 'usage-01.2026.csv',
  mimeType: 'text/csv',
  base64: 'YTti',
};

function getShareOptions() {
  return Share.open.mock.lastCall[0];
}

it('shares text without failing on cancellation', async () => {
  await shareText('My code');

  expect(getShareOptions()).toEqual({
    message: 'My code',
    failOnCancel: false,
  });
});

it('shares a file as a data URL', async () => {
  await shareFile(FILE);

  expect(getShareOptions().url).toBe('data:text/csv;base64,YTti');
});

it('passes the file extension only where the library does not append it', async () => {
  await shareFile(FILE);

  expect(getShareOptions().filename).toBe(
    Platform.select({ ios: 'usage-01.2026.csv', android: 'usage-01.2026' }),
  );
});

it('stores a file where the FileProvider can serve it', async () => {
  await shareFile(FILE);

  expect(getShareOptions().useInternalStorage).toBe(true);
});
