/* eslint-env jest */
import { Image, View } from 'react-native';

// A grey JPEG of one pixel.
export const PHOTO_BASE64 =
  '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAABAAEDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAT/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFAEBAAAAAAAAAAAAAAAAAAAAAP/EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AKwAf//Z';

const PICKED_PHOTO = {
  status: 'picked',
  base64: PHOTO_BASE64,
  mimeType: 'image/jpeg',
};

function FakeWebView(props) {
  return <View testID="web-view" accessibilityLabel={props.title} {...props} />;
}

function FakeDateTimePicker(props) {
  return <View testID="date-time-picker" {...props} />;
}

function FakeRemoteImage({ uri, token, ...imageProps }) {
  return <Image testID="remote-image" {...imageProps} source={{ uri }} />;
}

/**
 * An AppPlatform whose functions are Jest mocks.
 *
 * @example
 * platform.takePhoto.mockResolvedValue({ status: 'denied' });
 * fireEvent(screen.getByTestId('date-time-picker'), 'confirm', '2026-03-01');
 * fireEvent(screen.getByTestId('web-view'), 'message', 'connected');
 * act(() => platform.pressNotification(platform.scheduledNotifications[0].id));
 *
 * @param {object} [options]
 * @param {string} [options.apiUrl]
 * @param {'en' | 'de'} [options.deviceLanguage]
 * @param {string} [options.notificationPermission] The status at launch.
 * @param {string} [options.notificationPromptResult] The user's answer if asked.
 */
export function createFakePlatform({
  apiUrl,
  deviceLanguage = 'en',
  notificationPermission = 'undetermined',
  notificationPromptResult = 'granted',
} = {}) {
  const pressListeners = new Set();
  let permission = notificationPermission;

  const platform = {
    apiUrl,
    getDeviceLanguage: jest.fn(() => deviceLanguage),
    takePhoto: jest.fn(async () => PICKED_PHOTO),
    choosePhoto: jest.fn(async () => PICKED_PHOTO),
    openSettings: jest.fn(async () => {}),
    getNotificationPermission: jest.fn(async () => permission),
    requestNotificationPermission: jest.fn(async () => {
      if (permission === 'undetermined') {
        permission = notificationPromptResult;
      }
      return permission;
    }),
    replaceScheduledNotifications: jest.fn(async ({ notifications }) => {
      platform.scheduledNotifications = notifications;
    }),
    addNotificationPressListener: jest.fn(listener => {
      pressListeners.add(listener);
      return () => {
        pressListeners.delete(listener);
      };
    }),
    shareText: jest.fn(async () => {}),
    shareFile: jest.fn(async () => {}),
    copyText: jest.fn(),
    WebView: FakeWebView,
    DateTimePicker: FakeDateTimePicker,
    RemoteImage: FakeRemoteImage,

    // For tests only; not part of AppPlatform.
    scheduledNotifications: [],
    pressNotification(id) {
      pressListeners.forEach(listener => listener(id));
    },
  };
  return platform;
}
