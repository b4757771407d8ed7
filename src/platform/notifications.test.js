import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import {
  addNotificationPressListener,
  getNotificationPermission,
  registerNotificationHandlers,
  replaceScheduledNotifications,
  requestNotificationPermission,
} from './notifications';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const NOW_MS = Date.parse('2026-03-10T12:00:00Z');

beforeEach(async () => {
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(NOW_MS);
  await AsyncStorage.clear();
});

describe('getNotificationPermission', () => {
  function setAuthorizationStatus(authorizationStatus, { apiLevel = 33 } = {}) {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
    notifee.requestPermission.mockResolvedValue({ authorizationStatus });
  }

  it('is undetermined before the prompt', async () => {
    setAuthorizationStatus(
      Platform.select({
        ios: AuthorizationStatus.NOT_DETERMINED,
        android: AuthorizationStatus.DENIED,
      }),
    );

    expect(await getNotificationPermission()).toBe('undetermined');
  });

  it('is denied after the user declines the prompt', async () => {
    setAuthorizationStatus(AuthorizationStatus.DENIED);

    await requestNotificationPermission();

    expect(await getNotificationPermission()).toBe('denied');
  });

  it('is denied if notifications are off and no prompt can be shown', async () => {
    setAuthorizationStatus(AuthorizationStatus.DENIED, { apiLevel: 32 });

    expect(await getNotificationPermission()).toBe('denied');
  });

  it('is granted once authorized', async () => {
    setAuthorizationStatus(AuthorizationStatus.AUTHORIZED);

    expect(await getNotificationPermission()).toBe('granted');
  });
});

describe('replaceScheduledNotifications', () => {
  let pendingIds;

  function scheduleInHours(hourOffsets) {
    return replaceScheduledNotifications({
      channelName: 'Preisalarme',
      notifications: hourOffsets.map(hourOffset => ({
        id: `hour${hourOffset}`,
        title: 'Title',
        body: 'Body',
        timestamp: NOW_MS + hourOffset * 3_600_000,
      })),
    });
  }

  beforeEach(() => {
    pendingIds = [];
    notifee.createTriggerNotification.mockImplementation(async ({ id }) => {
      pendingIds.push(id);
    });
    notifee.cancelTriggerNotifications.mockImplementation(async () => {
      pendingIds = [];
    });
  });

  it('cancels the previous schedule', async () => {
    await scheduleInHours([1]);

    await scheduleInHours([]);

    expect(pendingIds).toEqual([]);
  });

  it('skips timestamps that are not in the future', async () => {
    await scheduleInHours([-1, 0, 1]);

    expect(pendingIds).toEqual(['hour1']);
  });

  it('keeps the 50 earliest notifications', async () => {
    await scheduleInHours(Array.from({ length: 51 }, (_, index) => 51 - index));

    expect(pendingIds).toHaveLength(50);
    expect(pendingIds).not.toContain('hour51');
  });

  it('keeps only the last of two concurrent schedules', async () => {
    await Promise.all([scheduleInHours([1]), scheduleInHours([2])]);

    expect(pendingIds).toEqual(['hour2']);
  });

  it('schedules again after a failed call', async () => {
    notifee.createChannel.mockRejectedValueOnce(new Error('native failure'));
    await expect(scheduleInHours([1])).rejects.toThrow('native failure');

    await scheduleInHours([2]);

    expect(pendingIds).toEqual(['hour2']);
  });

  it('gives the channel the translated name', async () => {
    await scheduleInHours([1]);

    expect(notifee.createChannel).toHaveBeenCalledWith({
      id: 'alerts',
      name: 'Preisalarme',
    });
  });

  it('uses an inexact alarm', async () => {
    await scheduleInHours([1]);

    const [, trigger] = notifee.createTriggerNotification.mock.lastCall;
    expect(trigger.alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
  });
});

describe('addNotificationPressListener', () => {
  const listener = jest.fn();
  let removeListener;

  function emitEvent(methodName, type) {
    const [handleEvent] = notifee[methodName].mock.lastCall;
    return handleEvent({ type, detail: { notification: { id: 'low-price' } } });
  }

  beforeEach(() => {
    notifee.getInitialNotification.mockResolvedValue(null);
    return registerNotificationHandlers();
  });

  afterEach(() => removeListener());

  it.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'reports a press from %s',
    async methodName => {
      removeListener = addNotificationPressListener(listener);

      await emitEvent(methodName, EventType.PRESS);

      expect(listener.mock.calls).toEqual([['low-price']]);
    },
  );

  it('ignores a delivery', async () => {
    removeListener = addNotificationPressListener(listener);

    await emitEvent('onBackgroundEvent', EventType.DELIVERED);

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports an earlier press to the first listener only', async () => {
    await emitEvent('onForegroundEvent', EventType.PRESS);

    const removeFirstListener = addNotificationPressListener(listener);
    removeFirstListener();
    removeListener = addNotificationPressListener(listener);

    expect(listener.mock.calls).toEqual([['low-price']]);
  });

  if (Platform.OS === 'android') {
    it('reports the notification that launched the app', async () => {
      notifee.getInitialNotification.mockResolvedValue({
        notification: { id: 'high-price' },
      });
      await registerNotificationHandlers();

      removeListener = addNotificationPressListener(listener);

      expect(listener.mock.calls).toEqual([['high-price']]);
    });
  }
});
