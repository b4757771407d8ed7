import { API_URL } from '../constants/apiUrl';
import { copyText } from './clipboard';
import DateTimePicker from './DateTimePicker';
import { getDeviceLanguage } from './language';
import {
  addNotificationPressListener,
  getNotificationPermission,
  registerNotificationHandlers,
  replaceScheduledNotifications,
  requestNotificationPermission,
} from './notifications';
import { choosePhoto, takePhoto } from './photos';
import RemoteImage from './RemoteImage';
import { openSettings } from './settings';
import { shareFile, shareText } from './share';
import WebView from './WebView';

registerNotificationHandlers();

/** @type {import('./PlatformContext').AppPlatform} */
const nativePlatform = {
  apiUrl: API_URL,
  getDeviceLanguage,
  takePhoto,
  choosePhoto,
  openSettings,
  getNotificationPermission,
  requestNotificationPermission,
  replaceScheduledNotifications,
  addNotificationPressListener,
  shareText,
  shareFile,
  copyText,
  WebView,
  DateTimePicker,
  RemoteImage,
};

export default nativePlatform;
