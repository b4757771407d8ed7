import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../platform/PlatformContext';
import { useAsyncAction } from './useAsyncAction';

function createPhoto(base64, mimeType = 'image/jpeg') {
  return { base64, uri: `data:${mimeType};base64,${base64}` };
}

/**
 * A form's optional photo. `photo` is null or { base64, uri }. `notice` is null
 * or the props of a Banner that says why the last attempt gave no photo.
 */
export function usePhotoPicker(initialBase64) {
  const { t } = useTranslation();
  const platform = usePlatform();
  const [photo, setPhoto] = useState(() =>
    initialBase64 ? createPhoto(initialBase64) : null,
  );
  const [failureStatus, setFailureStatus] = useState(null);

  const [pickPhoto] = useAsyncAction(async openPicker => {
    setFailureStatus(null);
    const { status, base64, mimeType } = await openPicker();
    if (status === 'picked') {
      setPhoto(createPhoto(base64, mimeType));
    } else if (status !== 'cancelled') {
      setFailureStatus(status);
    }
  });

  const settingsAction = {
    label: t('common.photo.openSettings'),
    onPress: platform.openSettings,
  };
  return {
    photo,
    notice: failureStatus && {
      icon: 'camera-off-outline',
      message: t(`common.photo.${failureStatus}`),
      action: failureStatus === 'denied' ? settingsAction : undefined,
    },
    takePhoto: () => pickPhoto(platform.takePhoto),
    choosePhoto: () => pickPhoto(platform.choosePhoto),
    removePhoto: () => setPhoto(null),
  };
}
