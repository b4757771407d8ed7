import { getWeekday, usesTargetTemperature } from '@arnika/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Caption,
  Card,
  Icon,
  IconButton,
  Row,
  ScalePressable,
  StatusPill,
} from '../../components';
import { radii, spacing, tones } from '../../constants';
import { useToday } from '../../stores/clock';
import { describeClimate, MODE_ICONS } from './deviceDisplay';
import { useWeekdayName } from './weekdays';

const MODE_TONES = {
  off: tones.neutral,
  heat: tones.warning,
  cool: tones.info,
  fan: tones.neutral,
  auto: tones.success,
};

function EntryChip({ entry, day, ...pressableProps }) {
  const { t } = useTranslation();
  const { time, mode, targetC } = entry;
  const { color, backgroundColor } = MODE_TONES[mode];
  return (
    <ScalePressable
      accessibilityLabel={`${day} ${time}: ${describeClimate(t, entry)}`}
      style={[styles.chip, { backgroundColor }]}
      {...pressableProps}
    >
      <AppText variant="label" isBold>
        {time}
      </AppText>
      <Row gap={2}>
        <Icon name={MODE_ICONS[mode]} size={14} color={color} />
        <AppText variant="caption" isBold color={color}>
          {usesTargetTemperature(mode)
            ? t('devices.degrees', { value: targetC })
            : t(`devices.modes.${mode}`)}
        </AppText>
      </Row>
    </ScalePressable>
  );
}

/** onSelect gets `{ action: 'add' | 'edit' | 'copy', weekday, entry? }`. */
export default function ScheduleDay({
  weekday,
  entries,
  isDisabled,
  onSelect,
}) {
  const { t } = useTranslation();
  const getWeekdayName = useWeekdayName();
  const day = getWeekdayName(weekday);
  const isToday = getWeekday(useToday()) === weekday;

  const getButtonProps = action => ({
    variant: 'plain',
    label: t(`devices.schedule.${action}`, { day }),
    isDisabled,
    onPress: () => onSelect({ action, weekday }),
  });

  return (
    <Card style={styles.card}>
      <Row gap={0} style={styles.header}>
        <Row gap={spacing.sm} style={styles.title}>
          <AppText accessibilityRole="header" isBold>
            {day}
          </AppText>
          {isToday && <StatusPill tone="info" label={t('devices.day.today')} />}
        </Row>
        {entries.length > 0 && (
          <IconButton icon="content-copy" {...getButtonProps('copy')} />
        )}
        <IconButton icon="plus" {...getButtonProps('add')} />
      </Row>
      <Row gap={6} style={styles.entries}>
        {entries.map(entry => (
          <EntryChip
            key={entry.time}
            entry={entry}
            day={day}
            isDisabled={isDisabled}
            onPress={() => onSelect({ action: 'edit', weekday, entry })}
          />
        ))}
        {entries.length === 0 && (
          <Caption>{t('devices.schedule.emptyDay')}</Caption>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
  header: { marginRight: -spacing.sm },
  title: { flex: 1, flexWrap: 'wrap' },
  entries: { flexWrap: 'wrap', rowGap: 6 },
  chip: {
    alignItems: 'center',
    borderRadius: radii.input,
    minWidth: '23%',
    paddingHorizontal: spacing.xs,
    paddingVertical: 6,
  },
});
