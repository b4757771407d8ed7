const pressListeners = new Set();
let timeoutIds = [];

export async function getNotificationPermission() {
  const { state } = await navigator.permissions.query({
    name: 'notifications',
  });
  return state === 'prompt' ? 'undetermined' : state;
}

export async function requestNotificationPermission() {
  const permission = await Notification.requestPermission();
  return permission === 'granted' ? 'granted' : 'denied';
}

function showNotification({ id, title, body }) {
  const notification = new Notification(title, { body, tag: id });
  notification.addEventListener('click', () =>
    pressListeners.forEach(listener => listener(id)),
  );
}

// Unlike a phone's schedule, this one ends when the page closes.
export async function replaceScheduledNotifications({ notifications }) {
  timeoutIds.forEach(timeoutId => clearTimeout(timeoutId));
  timeoutIds = notifications
    .filter(({ timestamp }) => timestamp > Date.now())
    .map(notification =>
      setTimeout(
        showNotification,
        notification.timestamp - Date.now(),
        notification,
      ),
    );
}

export function addNotificationPressListener(listener) {
  pressListeners.add(listener);
  return () => {
    pressListeners.delete(listener);
  };
}
