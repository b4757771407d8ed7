import {
  getMessageLength,
  isNearMessageLimit,
  MAX_MESSAGE_LENGTH,
  normalizeMessageBody,
  validateMessage,
} from '@arnika/domain';
import { mdiClose, mdiImageOutline, mdiSend } from '@mdi/js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ErrorBanner from '../../components/ErrorBanner.jsx';
import IconButton from '../../components/IconButton.jsx';
import {
  setDraftBody,
  setDraftImage,
  useDraftBodies,
  useDraftImages,
} from '../../stores/drafts.js';
import { enqueueReply } from '../../stores/outbox.js';
import { readDataUrl } from '../../utils/readDataUrl.js';
import { useDocumentEvent } from '../../utils/useDocumentEvent.js';
import { IMAGE_TYPES, validateImageFile } from './validateImageFile.js';

/** language is the customer's. */
export default function Composer({ customerId, language }) {
  const { t } = useTranslation();
  const fileInputRef = useRef(null);
  const textAreaRef = useRef(null);
  const body = useDraftBodies(bodies => bodies[customerId] ?? '');
  const imageUrl = useDraftImages(images => images[customerId]);
  const [violation, setViolation] = useState(null);

  function changeBody(text) {
    setDraftBody(customerId, text);
    setViolation(null);
  }

  function changeImage(url) {
    setDraftImage(customerId, url);
    textAreaRef.current?.focus();
  }

  // Without a file the event keeps its default, such as pasting text.
  async function attachFile(event, [file]) {
    if (!file) {
      return;
    }
    event.preventDefault();
    const fileViolation = validateImageFile(file);
    setViolation(fileViolation);
    // Lets the same file be chosen again.
    fileInputRef.current.value = '';
    if (!fileViolation) {
      changeImage(await readDataUrl(file));
    }
  }

  useDocumentEvent('paste', event => {
    // Office programs copy text together with an image of it.
    if (!event.clipboardData.types.includes('text/plain')) {
      attachFile(event, event.clipboardData.files);
    }
  });
  useDocumentEvent('dragover', event => event.preventDefault());
  useDocumentEvent('drop', event =>
    attachFile(event, event.dataTransfer.files),
  );

  function submitDraft(event) {
    event.preventDefault();
    const draftViolation = validateMessage({
      body,
      hasImage: Boolean(imageUrl),
    });
    if (draftViolation) {
      setViolation(draftViolation);
      return;
    }
    enqueueReply({ customerId, body: normalizeMessageBody(body), imageUrl });
    changeBody('');
    changeImage(null);
  }

  function handleKeyDown(event) {
    const { key, shiftKey, altKey, nativeEvent } = event;
    if (key === 'Enter' && !shiftKey && !altKey && !nativeEvent.isComposing) {
      submitDraft(event);
    }
  }

  return (
    <form className="composer" onSubmit={submitDraft}>
      <ErrorBanner error={violation} />
      {imageUrl && (
        <div className="composer-image">
          <img src={imageUrl} alt={t('thread.image')} />
          <IconButton
            icon={mdiClose}
            label={t('composer.removeImage')}
            onClick={() => changeImage(null)}
          />
        </div>
      )}
      <div className="composer-controls">
        <input
          ref={fileInputRef}
          type="file"
          accept={IMAGE_TYPES.join()}
          hidden
          onChange={event => attachFile(event, event.target.files)}
        />
        <IconButton
          icon={mdiImageOutline}
          label={t('composer.attach')}
          onClick={() => fileInputRef.current.click()}
        />
        <textarea
          ref={textAreaRef}
          autoFocus
          rows={1}
          lang={language}
          aria-label={t('composer.label')}
          placeholder={t('composer.placeholder', { context: language })}
          value={body}
          onChange={event => changeBody(event.target.value)}
          onKeyDown={handleKeyDown}
        />
        <IconButton
          type="submit"
          className="is-primary"
          icon={mdiSend}
          label={t('composer.send')}
        />
      </div>
      <p className="caption">
        {isNearMessageLimit(body)
          ? t('composer.length', {
              length: getMessageLength(body),
              maximum: MAX_MESSAGE_LENGTH,
            })
          : t('composer.hint')}
      </p>
    </form>
  );
}
