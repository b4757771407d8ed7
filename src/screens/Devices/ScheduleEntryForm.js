import { validateScheduleEntry } from '@arnika/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, TextButton, TimeField } from '../../components';
import { colors } from '../../constants';
import { translateViolation } from '../../i18n/errorMessages';
import { useAsyncAction } from '../../utils/useAsyncAction';
import ClimateFields from './ClimateFields';

const NEW_ENTRY = { time: '07:00', mode: 'heat', targetC: 21 };

/** Adds an entry to entries, or edits savedEntry. onSave gets the whole new schedule. */
export default function ScheduleEntryForm({
  weekday,
  savedEntry,
  entries,
  isDisabled,
  onSave,
}) {
  const { t } = useTranslation();
  const [entry, setEntry] = useState(savedEntry ?? { ...NEW_ENTRY, weekday });
  const [violation, setViolation] = useState(null);
  const otherEntries = entries.filter(
    other => other.weekday !== weekday || other.time !== savedEntry?.time,
  );

  const [saveEntry, isSaving] = useAsyncAction(async () => {
    const nextViolation = validateScheduleEntry(entry, otherEntries);
    setViolation(nextViolation);
    if (!nextViolation) {
      await onSave([...otherEntries, entry]);
    }
  });
  const [deleteEntry, isDeleting] = useAsyncAction(() => onSave(otherEntries));

  function changeEntry(changes) {
    setEntry({ ...entry, ...changes });
    setViolation(null);
  }

  return (
    <>
      <TimeField
        label={t('devices.schedule.time')}
        value={entry.time}
        error={translateViolation(violation)}
        onChange={time => changeEntry({ time })}
      />
      <ClimateFields climate={entry} onChange={changeEntry} />
      <Button
        label={t('common.save')}
        isBusy={isSaving}
        isDisabled={isDisabled || isDeleting}
        onPress={saveEntry}
      />
      {savedEntry && (
        <TextButton
          icon="trash-can-outline"
          label={t('devices.schedule.delete')}
          color={colors.error}
          isDisabled={isDisabled || isSaving || isDeleting}
          onPress={deleteEntry}
        />
      )}
    </>
  );
}
