import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Screen, SectionCard } from '../../components';
import { useFormat } from '../../i18n/useFormat';
import { getToday } from '../../stores/clock';
import { discardItem, useQueueItems } from '../../stores/offlineQueue';
import { useHome } from '../../stores/useHome';
import { showToast } from '../../utils/toasts';
import { useFormSubmit } from '../../utils/useFormSubmit';
import { usePhotoPicker } from '../../utils/usePhotoPicker';
import { useUnsavedChangesGuard } from '../../utils/useUnsavedChangesGuard';
import PhotoCard from './PhotoCard';
import ReadingFields from './ReadingFields';
import { submitReading } from './submitReading';
import { useReadings } from './useReadings';

/** The cached and the queued readings, oldest first. */
function useKnownReadings(lastReading) {
  const storedReadings =
    useReadings().data?.items ?? (lastReading ? [lastReading] : []);
  const queuedReadings = useQueueItems('reading')
    .filter(item => !item.rejection)
    .map(item => item.payload);
  return [...storedReadings]
    .reverse()
    .concat(queuedReadings)
    .sort(
      (first, second) => Date.parse(first.readAt) - Date.parse(second.readAt),
    );
}

/**
 * The param `rejectedReading` is a queued reading to correct. `requestedDate` is
 * the day of an opening or closing reading.
 */
export default function AddReadingScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatNumber, parseDecimalInput } = useFormat();
  const { data: home } = useHome();
  const knownReadings = useKnownReadings(home?.lastReading);
  const { rejectedReading, requestedDate } = route.params ?? {};
  const photoPicker = usePhotoPicker(rejectedReading?.photoBase64);
  const form = useForm({
    defaultValues: {
      valueKwh: rejectedReading
        ? formatNumber(rejectedReading.valueKwh, 0, 3)
        : '',
      readAt: rejectedReading?.readAt ?? requestedDate ?? getToday(),
      // Holds no value; it lets the form show the server's refusal of the photo.
      photo: null,
    },
  });
  const allowLeaving = useUnsavedChangesGuard(
    form.formState.isDirty || photoPicker.photo !== null,
  );

  const [submitForm, isSubmitting] = useFormSubmit(
    form,
    async ({ valueKwh, readAt }) => {
      const outcome = await submitReading({
        reading: { valueKwh: parseDecimalInput(valueKwh), readAt },
        photoBase64: photoPicker.photo?.base64,
        knownReadings,
      });
      if (outcome === 'cancelled') {
        return;
      }
      if (rejectedReading) {
        await discardItem(rejectedReading.idempotencyKey);
      }
      showToast(
        t(`readings.outcome.${outcome}`),
        outcome === 'sent' ? 'success' : 'info',
      );
      allowLeaving();
      navigation.goBack();
    },
  );

  return (
    <Screen
      title={t('readings.add')}
      footer={
        <Button
          label={t('readings.form.save')}
          isBusy={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      {requestedDate && (
        <Banner message={t('readings.form.requestedDate', { requestedDate })} />
      )}
      <SectionCard
        title={t('readings.form.meter', {
          meterNumber: home?.readingContract.meterNumber ?? '',
        })}
        icon="counter"
      >
        <ReadingFields
          form={form}
          lastReading={knownReadings.at(-1)}
          settledUntil={home?.readingContract.settledUntil}
        />
      </SectionCard>
      <PhotoCard
        picker={photoPicker}
        error={form.formState.errors.photo?.message}
      />
    </Screen>
  );
}
