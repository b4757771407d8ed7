import { countDays, toBerlinDate } from '@arnika/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Caption } from '../../components';
import { spacing } from '../../constants';
import { useToday } from '../../stores/clock';
import Bubble from './Bubble';
import RejectionNotice from './RejectionNotice';

const DAY_KEYS_BY_AGE = ['chat.day.today', 'chat.day.yesterday'];

function DaySeparator({ date }) {
  const { t } = useTranslation();
  const ageDayCount = countDays(date, useToday());
  return (
    <Caption accessibilityRole="header" align="center" style={styles.day}>
      {t(DAY_KEYS_BY_AGE[ageDayCount] ?? 'chat.day.earlier', { date })}
    </Caption>
  );
}

export default function MessageRow({ row, onPressImage }) {
  return (
    <View style={styles.row}>
      {row.isFirstOfDay && <DaySeparator date={toBerlinDate(row.sentAt)} />}
      <Bubble row={row} onPressImage={onPressImage} />
      {row.status === 'rejected' && <RejectionNotice item={row.queueItem} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingTop: spacing.md },
  day: { paddingVertical: spacing.xs },
});
