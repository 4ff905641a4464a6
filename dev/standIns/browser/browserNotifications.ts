import type {
  LocalNotification,
  NotificationData,
  Notifications,
} from '../../../services/device';
import {
  createBrowserPermission,
  grantPermissions,
} from './browserPermissions';

const STORAGE_KEY = 'notifications.scheduled';
const POLL_INTERVAL_MS = 250;
const BANNER_DURATION_MS = 8000;

function readScheduled(): LocalNotification[] {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]');
}

function writeScheduled(notifications: LocalNotification[]) {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(notifications));
}

function unschedule(id: string) {
  writeScheduled(readScheduled().filter(scheduled => scheduled.id !== id));
}

function showBanner({ id, title, body }: LocalNotification, onTap: () => void) {
  const banner = document.createElement('button');
  banner.id = `notification-${id}`;
  banner.className = 'notification-banner';
  banner.ariaLabel = `Notification: ${title}`;
  banner.textContent = `${title}\n${body}`;
  banner.onclick = () => {
    banner.remove();
    onTap();
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

/** Fires on the page's clock, as a banner at the top of the page. */
export function createBrowserNotifications(): Notifications {
  const permission = createBrowserPermission('notifications');
  const exactAlarmPermission = createBrowserPermission('exactAlarms');
  const tapListeners = new Set<(data: NotificationData) => void>();

  async function fireDueNotifications() {
    const isGranted = (await permission.getPermission()) === 'granted';
    for (const notification of readScheduled()) {
      if (notification.timestamp > Date.now()) {
        continue;
      }
      unschedule(notification.id);
      if (isGranted) {
        showBanner(notification, () =>
          tapListeners.forEach(listener => listener(notification.data)),
        );
      }
    }
  }
  setInterval(fireDueNotifications, POLL_INTERVAL_MS);

  return {
    ...permission,
    canScheduleExactAlarms: async () =>
      (await exactAlarmPermission.getPermission()) !== 'denied',
    openExactAlarmSettings: () => grantPermissions(['exactAlarms']),
    async schedule(notification) {
      unschedule(notification.id);
      writeScheduled([...readScheduled(), notification]);
    },
    async cancel(id) {
      unschedule(id);
      document.getElementById(`notification-${id}`)?.remove();
    },
    listScheduledIds: async () => readScheduled().map(({ id }) => id),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
