import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Caption, Checkbox } from '../../components';
import { useAsyncAction } from '../../utils/useAsyncAction';
import { useWeekdayName, WEEKDAYS } from './weekdays';

/** onCopy gets the chosen weekday numbers. */
export default function CopyDayForm({ sourceWeekday, isDisabled, onCopy }) {
  const { t } = useTranslation();
  const getWeekdayName = useWeekdayName();
  const [targetWeekdays, setTargetWeekdays] = useState([]);
  const [copyDay, isCopying] = useAsyncAction(() => onCopy(targetWeekdays));

  function selectWeekday(weekday, isSelected) {
    const otherWeekdays = targetWeekdays.filter(other => other !== weekday);
    setTargetWeekdays(isSelected ? [...otherWeekdays, weekday] : otherWeekdays);
  }

  return (
    <>
      <Caption>{t('devices.schedule.copyHint')}</Caption>
      <View>
        {WEEKDAYS.filter(weekday => weekday !== sourceWeekday).map(weekday => (
          <Checkbox
            key={weekday}
            label={getWeekdayName(weekday)}
            value={targetWeekdays.includes(weekday)}
            onChange={isSelected => selectWeekday(weekday, isSelected)}
          />
        ))}
      </View>
      <Button
        label={t('devices.schedule.copyConfirm')}
        isBusy={isCopying}
        isDisabled={isDisabled || targetWeekdays.length === 0}
        onPress={copyDay}
      />
    </>
  );
}
