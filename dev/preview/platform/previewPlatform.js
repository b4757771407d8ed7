import DateTimePicker from './DateTimePicker.js';
import {
  addNotificationPressListener,
  getNotificationPermission,
  replaceScheduledNotifications,
  requestNotificationPermission,
} from './notifications.js';
import { choosePhoto } from './photos.js';
import RemoteImage from './RemoteImage.js';
import WebView from './WebView.js';

function getDeviceLanguage() {
  return navigator.language.startsWith('de') ? 'de' : 'en';
}

async function openSettings() {
  console.info('openSettings: a page cannot open the browser settings');
}

async function copyText(text) {
  await navigator.clipboard.writeText(text).catch(console.warn);
}

async function downloadFile({ fileName, mimeType, base64 }) {
  const link = document.createElement('a');
  link.href = `data:${mimeType};base64,${base64}`;
  link.download = fileName;
  link.click();
}

/** @type {import('../../../src/platform/PlatformContext').AppPlatform} */
const previewPlatform = {
  // Vite proxies the API, so the server needs no CORS.
  apiUrl: window.location.origin,
  getDeviceLanguage,
  takePhoto: choosePhoto,
  choosePhoto,
  openSettings,
  getNotificationPermission,
  requestNotificationPermission,
  replaceScheduledNotifications,
  addNotificationPressListener,
  shareText: copyText,
  shareFile: downloadFile,
  copyText,
  WebView,
  DateTimePicker,
  RemoteImage,
};

export default previewPlatform;
