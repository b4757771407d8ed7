const MAX_SIDE_PX = 1280;
const JPEG_QUALITY = 0.7;

function selectFile() {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

async function encodeJpeg(file) {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(
    1,
    MAX_SIDE_PX / Math.max(bitmap.width, bitmap.height),
  );
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(bitmap.width * scale);
  canvas.height = Math.ceil(bitmap.height * scale);
  canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY).split(',')[1];
}

export async function choosePhoto() {
  const file = await selectFile();
  if (!file) {
    return { status: 'cancelled' };
  }
  try {
    const base64 = await encodeJpeg(file);
    return { status: 'picked', base64, mimeType: 'image/jpeg' };
  } catch {
    return { status: 'unavailable' };
  }
}
