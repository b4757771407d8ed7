import { useFormat } from '../i18n/useFormat';
import PickerField from './PickerField';

/** value, minimumDate, maximumDate and onChange's argument are 'YYYY-MM-DD'. */
export default function DateField({ value, ...fieldProps }) {
  const { formatDate } = useFormat();
  return (
    <PickerField
      mode="date"
      icon="calendar-outline"
      value={value}
      text={formatDate(value, 'longDate')}
      {...fieldProps}
    />
  );
}
