import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { translateError } from '../i18n/errorMessages';

/** Shows a translated message. tone is 'success', 'info' or 'error'. */
export function showToast(message, tone = 'success') {
  Toast.show({ type: tone, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error) {
  // After a 401 the Log in screen explains what happened.
  if (error.status !== 401) {
    showToast(translateError(error), 'error');
  }
}
