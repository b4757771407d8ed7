// notifee is archived upstream, so this is the only module that imports it.
import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

const CHANNEL_ID = 'alerts';
const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';
const ANDROID_13_API_LEVEL = 33;

// Android holds 50 pending triggers per app, and iOS 64.
const MAX_SCHEDULED_COUNT = 50;

// notifee throws on a timestamp that has passed by the time it is scheduled.
const MIN_LEAD_TIME_MS = 5000;

const pressListeners = new Set();
let undeliveredPressId = null;
let pendingReplacement = Promise.resolve();

function toPermission({ authorizationStatus }) {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return authorizationStatus === AuthorizationStatus.DENIED
    ? 'denied'
    : 'granted';
}

// Android 13 introduced the prompt, and reports a denial before showing it.
async function isAndroidPromptPending() {
  return (
    Platform.OS === 'android' &&
    Platform.Version >= ANDROID_13_API_LEVEL &&
    !(await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY))
  );
}

export async function getNotificationPermission() {
  const permission = toPermission(await notifee.getNotificationSettings());
  if (permission === 'denied' && (await isAndroidPromptPending())) {
    return 'undetermined';
  }
  return permission;
}

export async function requestNotificationPermission() {
  const settings = await notifee.requestPermission();
  await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
  return toPermission(settings);
}

function scheduleNotification({ id, title, body, timestamp }) {
  return notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        // Without a press action, a tap does not open the app.
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // Unlike notifee's default it fires during Doze, and being inexact it
      // needs no SCHEDULE_EXACT_ALARM permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

async function applySchedule({ channelName, notifications }) {
  await notifee.cancelTriggerNotifications();
  const upcomingNotifications = notifications
    .filter(({ timestamp }) => timestamp > Date.now() + MIN_LEAD_TIME_MS)
    .sort((first, second) => first.timestamp - second.timestamp)
    .slice(0, MAX_SCHEDULED_COUNT);
  if (upcomingNotifications.length > 0) {
    await notifee.createChannel({ id: CHANNEL_ID, name: channelName });
    await Promise.all(upcomingNotifications.map(scheduleNotification));
  }
}

// Calls run one after another: interleaved ones would merge their schedules.
export function replaceScheduledNotifications(schedule) {
  const applyNextSchedule = () => applySchedule(schedule);
  pendingReplacement = pendingReplacement.then(
    applyNextSchedule,
    applyNextSchedule,
  );
  return pendingReplacement;
}

// A press that launches the app arrives before a screen listens for it.
function emitPress(id) {
  undeliveredPressId = pressListeners.size === 0 ? id : null;
  pressListeners.forEach(listener => listener(id));
}

async function handleEvent({ type, detail }) {
  if (type === EventType.PRESS) {
    emitPress(detail.notification.id);
  }
}

/** Call once, outside React: notifee also sends events while no UI runs. */
export async function registerNotificationHandlers() {
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the press that launched the app as a foreground event.
  if (Platform.OS === 'android') {
    const initialPress = await notifee.getInitialNotification();
    if (initialPress?.notification) {
      emitPress(initialPress.notification.id);
    }
  }
}

export function addNotificationPressListener(listener) {
  pressListeners.add(listener);
  if (undeliveredPressId) {
    emitPress(undeliveredPressId);
  }
  return () => {
    pressListeners.delete(listener);
  };
}
