import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import {
  clampPickerValue,
  formatPickerValue,
  parsePickerRange,
  parsePickerValue,
} from './pickerValue';

const MONDAY = 1;

// The system dialog takes no locale: its month names follow the phone's language.
export default function DateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}) {
  const handleValueChange = useEffectEvent((event, date) =>
    onConfirm(formatPickerValue(mode, date)),
  );
  const handleDismiss = useEffectEvent(() => onCancel());

  // Opening the dialog again on a re-render would reset the user's selection.
  const openDialog = useEffectEvent(() => {
    const initialValue = clampPickerValue({ value, minimumDate, maximumDate });
    DateTimePickerAndroid.open({
      mode,
      value: parsePickerValue(mode, initialValue),
      ...parsePickerRange({ minimumDate, maximumDate }),
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: handleValueChange,
      onDismiss: handleDismiss,
      onError: handleDismiss,
    });
  });

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
