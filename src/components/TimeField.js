import PickerField from './PickerField';

/** value and onChange's argument are 'HH:mm'. */
export default function TimeField({ value, ...fieldProps }) {
  return (
    <PickerField
      mode="time"
      icon="clock-outline"
      value={value}
      text={value}
      {...fieldProps}
    />
  );
}
