import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

// A queued photo is one AsyncStorage row, which Android limits to about 2 MB.
const MAX_BASE64_LENGTH = 1_500_000;

// With a quality below 1 the picker encodes everything as JPEG, HEIC included,
// except PNG and GIF. Those keep their format and can exceed the limit.
const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: 1280,
  maxHeight: 1280,
  quality: 0.7,
  includeBase64: true,
};
const UNCONVERTED_MIME_TYPES = ['image/png', 'image/gif'];

function toPhotoResult({ didCancel, errorCode, assets }) {
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode === 'permission') {
    return { status: 'denied' };
  }
  const { base64, type } = assets?.[0] ?? {};
  if (!base64) {
    return { status: 'unavailable' };
  }
  if (base64.length > MAX_BASE64_LENGTH) {
    return { status: 'tooLarge' };
  }
  const mimeType = UNCONVERTED_MIME_TYPES.includes(type) ? type : 'image/jpeg';
  return { status: 'picked', base64, mimeType };
}

export async function takePhoto() {
  // On iOS the picker shows a black viewfinder instead of reporting a denial.
  // Android delegates to the camera app, which needs no permission from us.
  if (Platform.OS === 'ios') {
    const permission = await request(PERMISSIONS.IOS.CAMERA);
    if (permission === RESULTS.UNAVAILABLE) {
      return { status: 'unavailable' };
    }
    if (permission !== RESULTS.GRANTED) {
      return { status: 'denied' };
    }
  }
  return toPhotoResult(await launchCamera(PICKER_OPTIONS));
}

// Both system photo pickers run outside the app and need no permission.
export async function choosePhoto() {
  return toPhotoResult(await launchImageLibrary(PICKER_OPTIONS));
}
