import {
  countDays,
  MINUTE_MS,
  toBerlinDate,
  usesTargetTemperature,
} from '@arnika/domain';
import { UNKNOWN_VALUE } from '../../i18n/useFormat';
import { toLargestTimeUnit } from '../../utils/toLargestTimeUnit';

export const KIND_ICONS = { ev: 'car-electric', hvac: 'heat-pump-outline' };
export const KIND_ROUTES = { ev: 'Car', hvac: 'Hvac' };

export const MODE_ICONS = {
  off: 'power',
  heat: 'fire',
  cool: 'snowflake',
  fan: 'fan',
  auto: 'thermostat-auto',
};

const STATUS_TONES = {
  reconnect: 'warning',
  offline: 'neutral',
  online: 'success',
  noPlan: 'neutral',
  planned: 'info',
  starting: 'info',
  charging: 'success',
  done: 'success',
  failed: 'error',
};

export function isReachable({ online, needsReconnect }) {
  return online && !needsReconnect;
}

function getCarStatusName({ plan, state }) {
  if (!plan) {
    return state.isCharging ? 'charging' : 'noPlan';
  }
  return plan.status === 'charging' && !state.isCharging
    ? 'starting'
    : plan.status;
}

function getStatusName(device) {
  if (device.needsReconnect) {
    return 'reconnect';
  }
  if (!device.online) {
    return 'offline';
  }
  return device.kind === 'ev' ? getCarStatusName(device) : 'online';
}

/** StatusPill's props. */
export function getDeviceStatus(t, device) {
  const name = getStatusName(device);
  return { label: t(`devices.status.${name}`), tone: STATUS_TONES[name] };
}

/** "Today", "Tomorrow" or the weekday. */
export function describeDay(t, instant, today) {
  const dayCount = countDays(today, toBerlinDate(instant));
  const name = ['today', 'tomorrow'][dayCount] ?? 'other';
  return t(`devices.day.${name}`, { instant });
}

/** "Last seen 5 minutes ago". */
export function describeLastSeen(t, { lastSeenAt }, now) {
  const ageMs = Math.max(now - new Date(lastSeenAt), MINUTE_MS);
  const { unit, count } = toLargestTimeUnit(ageMs);
  return t(`devices.lastSeen.${unit}`, { count });
}

/** "Heat · 21.5 °C", or only the mode if it has no target. */
export function describeClimate(t, { mode, targetC }) {
  const modeName = t(`devices.modes.${mode}`);
  return usesTargetTemperature(mode)
    ? `${modeName} · ${t('devices.degrees', { value: targetC })}`
    : modeName;
}

/** Figure's value and unit. */
export function describeRoomTemperature(t, { roomC }) {
  return roomC === null
    ? { value: UNKNOWN_VALUE, unit: t('devices.hvac.roomUnknown') }
    : {
        value: t('devices.degrees', { value: roomC }),
        unit: t('devices.hvac.room'),
      };
}

/** "Today 17:00: Heat · 21 °C". */
export function describeNextChange(t, { nextChange }, today) {
  if (!nextChange) {
    return t('devices.schedule.none');
  }
  return t('devices.schedule.nextChange', {
    day: describeDay(t, nextChange.startsAt, today),
    startsAt: nextChange.startsAt,
    climate: describeClimate(t, nextChange),
  });
}

export function describePlugState(t, { pluggedIn }) {
  return t(pluggedIn ? 'devices.car.pluggedIn' : 'devices.car.unplugged');
}

/** What a car does next, in one line. */
export function describeCharging(t, { plan, state }) {
  if (!plan) {
    return t('devices.summary.noPlan');
  }
  if (plan.status === 'failed') {
    return t(`devices.failure.${plan.failureReason}.short`);
  }
  if (plan.status === 'done') {
    return t('devices.summary.done');
  }
  if (!state.pluggedIn) {
    return t('devices.summary.unplugged');
  }
  return t(`devices.summary.${plan.status}`, {
    start: plan.slotDetails[0].start,
    end: getDisplayedEnd(plan.slotDetails.at(-1)),
  });
}

/** A slot's end, rounded up to the minute. */
export function getDisplayedEnd({ end }) {
  return Math.ceil(Date.parse(end) / MINUTE_MS) * MINUTE_MS;
}
