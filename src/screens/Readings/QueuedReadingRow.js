import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner, ListRow, Row, TextButton } from '../../components';
import { colors } from '../../constants';
import { useFormat } from '../../i18n/useFormat';
import { discardItem, retryItem } from '../../stores/offlineQueue';
import { readItemPhoto } from '../../stores/queueItems';

function RejectionActions({ item: { idempotencyKey, payload, rejection } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  async function openCorrection() {
    const photoBase64 = await readItemPhoto(idempotencyKey);
    navigation.navigate('AddReading', {
      rejectedReading: { ...payload, idempotencyKey, photoBase64 },
    });
  }

  return (
    <Row isSpread>
      {rejection.code === 'READING_NEEDS_CONFIRMATION' && (
        <TextButton
          label={t('readings.confirm')}
          onPress={() => retryItem(idempotencyKey, { confirmed: true })}
        />
      )}
      <TextButton label={t('readings.correct')} onPress={openCorrection} />
      <TextButton
        label={t('common.discard')}
        color={colors.error}
        onPress={() => discardItem(idempotencyKey)}
      />
    </Row>
  );
}

export default function QueuedReadingRow({ item }) {
  const { t } = useTranslation();
  const { formatDate, formatKwh } = useFormat();
  const { payload, rejection } = item;
  const tone = rejection ? 'error' : 'info';
  return (
    <ListRow
      icon={rejection ? 'alert-circle-outline' : 'clock-outline'}
      tone={tone}
      title={formatKwh(payload.valueKwh)}
      caption={formatDate(payload.readAt)}
      status={{
        tone,
        label: t(
          rejection ? 'readings.status.rejected' : 'readings.status.queued',
        ),
      }}
    >
      {rejection && (
        <>
          <Banner tone="error" message={rejection.message} />
          <RejectionActions item={item} />
        </>
      )}
    </ListRow>
  );
}
