import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Figure,
  Icon,
  ListRow,
  ProgressBar,
  Row,
} from '../../components';
import { colors, spacing } from '../../constants';
import { useNow, useToday } from '../../stores/clock';
import {
  describeCharging,
  describeClimate,
  describeLastSeen,
  describeNextChange,
  describePlugState,
  describeRoomTemperature,
  getDeviceStatus,
  isReachable,
  KIND_ICONS,
  KIND_ROUTES,
} from './deviceDisplay';

function getCardTexts(t, device, today) {
  const { state, plan, schedule } = device;
  if (device.kind === 'ev') {
    return {
      caption: describePlugState(t, state),
      value: t('devices.percent', { value: state.batteryPct }),
      unit: plan && t('devices.summary.goal', { ...plan }),
      nextEvent: describeCharging(t, device),
    };
  }
  return {
    caption: describeClimate(t, state),
    ...describeRoomTemperature(t, state),
    nextEvent: describeNextChange(t, schedule, today),
  };
}

export default function DeviceCard({ device }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { caption, value, unit, nextEvent } = getCardTexts(
    t,
    device,
    useToday(),
  );
  const isGreyedOut = !isReachable(device);
  const color = isGreyedOut ? colors.textSecondary : colors.text;

  return (
    <ListRow
      icon={isGreyedOut ? 'cloud-off-outline' : KIND_ICONS[device.kind]}
      title={device.name}
      titleColor={color}
      caption={caption}
      status={getDeviceStatus(t, device)}
      onPress={() =>
        navigation.navigate(KIND_ROUTES[device.kind], { deviceId: device.id })
      }
      style={isGreyedOut && styles.greyedOut}
    >
      <Figure variant="headline" value={value} unit={unit} color={color} />
      {device.kind === 'ev' && (
        <ProgressBar
          fraction={device.state.batteryPct / 100}
          label={t('devices.car.battery')}
          color={isGreyedOut ? colors.muted : colors.navy}
        />
      )}
      <Row gap={spacing.sm} style={styles.footer}>
        <AppText variant="label" color={color} style={styles.nextEvent}>
          {isGreyedOut ? describeLastSeen(t, device, now) : nextEvent}
        </AppText>
        <Icon name="chevron-right" color={colors.textSecondary} />
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  greyedOut: { backgroundColor: colors.divider, borderColor: colors.divider },
  footer: {
    borderTopColor: colors.divider,
    borderTopWidth: 1,
    paddingTop: spacing.md,
  },
  nextEvent: { flex: 1 },
});
