import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import PickerSheet from './PickerSheet';
import {
  clampPickerValue,
  formatPickerValue,
  parsePickerRange,
  parsePickerValue,
} from './pickerValue';

// iOS takes the 24-hour clock and the day-first order from the locale's region.
const LOCALES = { en: 'en-GB', de: 'de-DE' };

export default function DateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  language,
  onConfirm,
  ...sheetProps
}) {
  const [selectedValue, setSelectedValue] = useState(
    clampPickerValue({ value, minimumDate, maximumDate }),
  );

  return (
    <PickerSheet {...sheetProps} onConfirm={() => onConfirm(selectedValue)}>
      <NativeDateTimePicker
        mode={mode}
        // The other displays mix the locale prop with the phone's language.
        display="spinner"
        locale={LOCALES[language]}
        value={parsePickerValue(mode, selectedValue)}
        {...parsePickerRange({ minimumDate, maximumDate })}
        onValueChange={(event, date) =>
          setSelectedValue(formatPickerValue(mode, date))
        }
      />
    </PickerSheet>
  );
}
