import {
  getMessageLength,
  isNearMessageLimit,
  MAX_MESSAGE_LENGTH,
  normalizeMessageBody,
  validateMessage,
} from '@arnika/domain';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, TextInput } from 'react-native';
import {
  Banner,
  Caption,
  FieldError,
  IconButton,
  Row,
  TextButton,
} from '../../components';
import { colors, fonts, radii, sizes, spacing } from '../../constants';
import { translateViolation } from '../../i18n/errorMessages';
import {
  prependToDraft,
  setDraftBody,
  useDraftBody,
} from '../../stores/chatDraft';
import { enqueueItem } from '../../stores/offlineQueue';
import { useAsyncAction } from '../../utils/useAsyncAction';
import { usePhotoPicker } from '../../utils/usePhotoPicker';
import { useUnsavedChangesGuard } from '../../utils/useUnsavedChangesGuard';
import AddPhotoButton from './AddPhotoButton';

export default function Composer() {
  const { t } = useTranslation();
  const body = useDraftBody();
  const picker = usePhotoPicker();
  const { photo, notice } = picker;
  const violation = validateMessage({ body, hasImage: photo !== null });

  // The text is saved as a draft, but the photo is not.
  useUnsavedChangesGuard(photo !== null);

  const [sendDraft] = useAsyncAction(async () => {
    // Cleared before the save, so that what is typed meanwhile stays.
    setDraftBody('');
    try {
      await enqueueItem({
        type: 'chatMessage',
        payload: { body: normalizeMessageBody(body) },
        photoBase64: photo?.base64,
      });
    } catch (error) {
      prependToDraft(body);
      throw error;
    }
    picker.removePhoto();
  });

  return (
    <>
      {notice && <Banner {...notice} />}
      {photo && (
        <Row gap={spacing.md}>
          <Image
            accessible
            accessibilityIgnoresInvertColors
            accessibilityLabel={t('chat.photo')}
            source={{ uri: photo.uri }}
            style={styles.photo}
          />
          <TextButton
            icon="close"
            label={t('chat.composer.removePhoto')}
            onPress={picker.removePhoto}
            style={styles.removeButton}
          />
        </Row>
      )}
      {isNearMessageLimit(body) && (
        <>
          <FieldError message={translateViolation(violation)} />
          <Caption align="right">
            {t('chat.composer.length', {
              length: getMessageLength(body),
              maximum: MAX_MESSAGE_LENGTH,
            })}
          </Caption>
        </>
      )}
      <Row gap={spacing.sm} align="flex-end">
        <AddPhotoButton picker={picker} />
        <TextInput
          multiline
          accessibilityLabel={t('chat.composer.label')}
          placeholder={t('chat.composer.label')}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={2}
          value={body}
          onChangeText={setDraftBody}
          style={styles.input}
        />
        <IconButton
          icon="send"
          variant="primary"
          label={t('chat.composer.send')}
          isDisabled={violation !== null}
          onPress={sendDraft}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: radii.input, height: 64, width: 84 },
  removeButton: { flexShrink: 1 },
  input: {
    backgroundColor: colors.white,
    borderColor: colors.inputBorder,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    color: colors.text,
    flex: 1,
    fontFamily: fonts.medium,
    fontSize: 16,
    maxHeight: 128,
    minHeight: sizes.touchTarget,
    minWidth: 0,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
});
