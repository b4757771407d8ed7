import { validateReadingValue } from '@arnika/domain';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, FormTextField } from '../../components';
import { useFormat } from '../../i18n/useFormat';
import { useToday } from '../../stores/clock';

export default function ReadingFields({ form, lastReading, settledUntil }) {
  const { t } = useTranslation();
  const { parseDecimalInput } = useFormat();
  const today = useToday();
  const valueKwh = parseDecimalInput(
    useWatch({ control: form.control, name: 'valueKwh' }),
  );
  const date = useController({ control: form.control, name: 'readAt' });

  return (
    <>
      <FormTextField
        form={form}
        name="valueKwh"
        label={t('readings.form.value')}
        unit={t('usage.units.kwh')}
        hint={
          valueKwh === null
            ? t('readings.form.hint')
            : t('readings.form.understood', { valueKwh })
        }
        isLarge
        inputMode="decimal"
        autoComplete="off"
        maxLength={16}
        validate={text => validateReadingValue(parseDecimalInput(text))}
      />
      <DateField
        label={t('readings.form.date')}
        hint={lastReading && t('readings.form.last', lastReading)}
        value={date.field.value}
        minimumDate={settledUntil ?? undefined}
        maximumDate={today}
        error={date.fieldState.error?.message}
        onChange={date.field.onChange}
      />
    </>
  );
}
