import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListRow, Sheet } from '../../components';

/** Asks for the photo's source. picker is the result of usePhotoPicker. */
export default function AddPhotoButton({ picker }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function closeSheetAndPick(pickPhoto) {
    setIsSheetOpen(false);
    pickPhoto();
  }

  return (
    <>
      <IconButton
        icon="camera-outline"
        variant="outlined"
        label={t('chat.composer.addPhoto')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={t('chat.composer.addPhoto')}
        onClose={() => setIsSheetOpen(false)}
      >
        <ListRow
          icon="camera-outline"
          title={t('chat.composer.takePhoto')}
          onPress={() => closeSheetAndPick(picker.takePhoto)}
        />
        <ListRow
          icon="image-outline"
          title={t('chat.composer.choosePhoto')}
          onPress={() => closeSheetAndPick(picker.choosePhoto)}
        />
      </Sheet>
    </>
  );
}
