import { createContext, useContext } from 'react';

/**
 * What the app needs from the phone. The entry point hands it to App.
 *
 * @typedef {object} AppPlatform
 * @property {string} apiUrl The backend's origin, without a trailing slash.
 * @property {() => 'en' | 'de'} getDeviceLanguage
 * @property {() => Promise<PhotoResult>} takePhoto
 * @property {() => Promise<PhotoResult>} choosePhoto
 * @property {() => Promise<void>} openSettings Opens the app's page in the
 *   system settings.
 * @property {() => Promise<'granted' | 'denied' | 'undetermined'>} getNotificationPermission
 *   'undetermined' until the user has been asked.
 * @property {() => Promise<'granted' | 'denied'>} requestNotificationPermission
 * @property {(schedule: NotificationSchedule) => Promise<void>} replaceScheduledNotifications
 *   Cancels every pending notification and schedules the 50 earliest of those
 *   in the future.
 * @property {(listener: (id: string) => void) => () => void} addNotificationPressListener
 *   Reports each pressed notification, including one that launched the app.
 *   Returns a function that removes the listener.
 * @property {(text: string) => Promise<void>} shareText Also resolves if the
 *   user cancels.
 * @property {(file: SharedFile) => Promise<void>} shareFile Also resolves if
 *   the user cancels.
 * @property {(text: string) => void} copyText
 * @property {React.ComponentType<WebViewProps>} WebView Fills its parent.
 *   Android's back button goes through its history before it leaves the screen.
 * @property {React.ComponentType<DateTimePickerProps>} DateTimePicker A modal
 *   dialog that is open while mounted: unmount it in onConfirm and onCancel.
 * @property {React.ComponentType<RemoteImageProps>} RemoteImage
 */

/**
 * @typedef {object} PhotoResult
 * @property {'picked' | 'cancelled' | 'denied' | 'unavailable' | 'tooLarge'} status
 * @property {string} [base64] If picked: at most 1.5 million characters.
 * @property {string} [mimeType] If picked: image/jpeg, unless a PNG or GIF was
 *   chosen from the library.
 */

/**
 * @typedef {object} NotificationSchedule
 * @property {string} channelName Translated; shown in Android's settings.
 * @property {{ id: string, title: string, body: string, timestamp: number }[]} notifications
 *   timestamp is in milliseconds since the epoch.
 */

/**
 * @typedef {object} SharedFile
 * @property {string} fileName With its extension.
 * @property {string} mimeType Without parameters such as charset.
 * @property {string} base64
 */

/**
 * @typedef {object} WebViewProps
 * @property {string} uri An absolute URL.
 * @property {string} title The accessibility label.
 * @property {() => void} [onLoadEnd] Called after success and after failure.
 * @property {(error: { statusCode?: number }) => void} [onError] statusCode is
 *   set if the server answered the page's request with an HTTP error.
 * @property {(message: string) => void} [onMessage] Receives what the page
 *   passes to ReactNativeWebView.postMessage.
 */

/**
 * @typedef {object} DateTimePickerProps
 * @property {'date' | 'time'} mode
 * @property {string} value The initial 'YYYY-MM-DD' or 'HH:mm'.
 * @property {string} [minimumDate] 'YYYY-MM-DD', inclusive.
 * @property {string} [maximumDate] 'YYYY-MM-DD', inclusive.
 * @property {'en' | 'de'} language
 * @property {string} title
 * @property {string} confirmLabel
 * @property {string} cancelLabel
 * @property {(value: string) => void} onConfirm
 * @property {() => void} onCancel
 */

/**
 * Other props are passed to Image.
 *
 * @typedef {object} RemoteImageProps
 * @property {string} uri An absolute URL of the backend.
 * @property {string} token The session token, sent as a bearer header.
 */

const PlatformContext = createContext(null);

export function PlatformProvider({ platform, children }) {
  return <PlatformContext value={platform}>{children}</PlatformContext>;
}

/** @returns {AppPlatform} */
export function usePlatform() {
  return useContext(PlatformContext);
}
