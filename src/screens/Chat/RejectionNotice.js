import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, Row, TextButton } from '../../components';
import { colors, spacing } from '../../constants';
import { prependToDraft } from '../../stores/chatDraft';
import { discardItem, retryItem } from '../../stores/offlineQueue';

/** Why the server refused a queued message, and what the customer can do about it. */
export default function RejectionNotice({
  item: { idempotencyKey, payload, rejection },
}) {
  const { t } = useTranslation();

  function editText() {
    prependToDraft(payload.body);
    discardItem(idempotencyKey);
  }

  return (
    <>
      <Banner tone="error" message={rejection.message} />
      <Row gap={0} style={styles.actions}>
        <TextButton
          label={t('common.retry')}
          onPress={() => retryItem(idempotencyKey)}
        />
        {payload.body !== '' && (
          <TextButton label={t('chat.editText')} onPress={editText} />
        )}
        <TextButton
          label={t('common.discard')}
          color={colors.error}
          onPress={() => discardItem(idempotencyKey)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    columnGap: spacing.lg,
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
});
