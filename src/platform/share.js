import { Platform } from 'react-native';
import Share from 'react-native-share';

function removeExtension(fileName) {
  return fileName.replace(/\.[^.]+$/, '');
}

export async function shareText(text) {
  await Share.open({ message: text, failOnCancel: false });
}

export async function shareFile({ fileName, mimeType, base64 }) {
  await Share.open({
    url: `data:${mimeType};base64,${base64}`,
    // On Android the library appends the extension of mimeType itself.
    filename: Platform.OS === 'android' ? removeExtension(fileName) : fileName,
    type: mimeType,
    // The library's FileProvider does not cover its default, the external cache.
    useInternalStorage: true,
    failOnCancel: false,
  });
}
