import { addDays, getCalendarPeriod } from '@arnika/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, IconButton, Row } from '../../components';
import { spacing } from '../../constants';
import { useFormat } from '../../i18n/useFormat';

const DATE_STYLES = { day: 'weekdayDate', month: 'monthYear', year: 'year' };

/** Steps through the days, months or years from firstDate to lastDate. */
export default function PeriodPager({
  range,
  date,
  firstDate,
  lastDate,
  onChange,
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { start, end } = getCalendarPeriod(range, date);
  return (
    <Row gap={0} style={styles.pager}>
      <IconButton
        icon="chevron-left"
        variant="plain"
        label={t(`usage.previous.${range}`)}
        isDisabled={start <= firstDate}
        onPress={() => onChange(addDays(start, -1))}
      />
      <AppText
        isBold
        align="center"
        accessibilityLiveRegion="polite"
        style={styles.title}
      >
        {formatDate(date, DATE_STYLES[range])}
      </AppText>
      <IconButton
        icon="chevron-right"
        variant="plain"
        label={t(`usage.next.${range}`)}
        isDisabled={end > lastDate}
        onPress={() => onChange(end)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  pager: { margin: -spacing.sm },
  title: { flex: 1 },
});
