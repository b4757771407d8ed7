import Share from 'react-native-share';

export async function shareText(text) {
  await Share.open({ message: text, failOnCancel: false });
}

export async function shareFile({ fileName, mimeType, base64 }) {
  await Share.open({
    // Only the plural options keep fileName as given on both platforms. With
    // url and filename, Android appends a second extension.
    urls: [`data:${mimeType};base64,${base64}`],
    filenames: [fileName],
    type: mimeType,
    // The library's FileProvider does not cover its default, the external cache.
    useInternalStorage: true,
    failOnCancel: false,
  });
}
