import { mdiClose } from '@mdi/js';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchImageBlob } from '../../api/conversations.js';
import IconButton from '../../components/IconButton.jsx';
import Spinner from '../../components/Spinner.jsx';
import { readDataUrl } from '../../utils/readDataUrl.js';
import { useAsyncAction } from '../../utils/useAsyncAction.js';

export default function MessageImage({ imagePath }) {
  const { t } = useTranslation();
  const dialogRef = useRef(null);
  const [imageUrl, setImageUrl] = useState(null);

  // An img element cannot send the bearer header.
  const { runAction: loadImage, error } = useAsyncAction(
    useCallback(async () => {
      setImageUrl(await readDataUrl(await fetchImageBlob(imagePath)));
    }, [imagePath]),
  );
  useEffect(() => {
    loadImage();
  }, [loadImage]);

  if (error) {
    return (
      <button
        type="button"
        className="message-image text-button"
        onClick={loadImage}
      >
        {t('thread.imageFailed')}
      </button>
    );
  }
  if (!imageUrl) {
    return (
      <div className="message-image">
        <Spinner />
      </div>
    );
  }
  return (
    <>
      <button
        type="button"
        aria-label={t('thread.enlargeImage')}
        onClick={() => dialogRef.current.showModal()}
      >
        <img className="message-image" src={imageUrl} alt="" />
      </button>
      {/* A click anywhere closes it, the button's included. */}
      <dialog
        ref={dialogRef}
        className="image-viewer"
        aria-label={t('thread.image')}
        onClick={() => dialogRef.current.close()}
      >
        <IconButton icon={mdiClose} label={t('common.close')} />
        <img src={imageUrl} alt={t('thread.image')} />
      </dialog>
    </>
  );
}
