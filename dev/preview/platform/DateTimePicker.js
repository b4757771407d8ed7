import { useRef } from 'react';
import { fonts } from '../../../src/constants/index.js';
import PickerSheet from '../../../src/platform/PickerSheet.js';

const INPUT_STYLE = {
  margin: 24,
  padding: 12,
  fontFamily: fonts.medium,
  fontSize: 22,
};

export default function DateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  language,
  onConfirm,
  ...sheetProps
}) {
  const inputRef = useRef(null);

  function handleConfirm() {
    if (inputRef.current.reportValidity()) {
      onConfirm(inputRef.current.value);
    }
  }

  return (
    <PickerSheet {...sheetProps} onConfirm={handleConfirm}>
      <input
        ref={inputRef}
        type={mode}
        defaultValue={value}
        min={minimumDate}
        max={maximumDate}
        lang={language}
        required
        aria-label={sheetProps.title}
        data-testid="date-time-picker"
        style={INPUT_STYLE}
      />
    </PickerSheet>
  );
}
