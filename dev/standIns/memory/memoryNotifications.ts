import type {
  LocalNotification,
  NotificationData,
  Notifications,
} from '../../../services/device';

export function createMemoryNotifications() {
  const scheduled = new Map<string, LocalNotification>();
  const tapListeners = new Set<(data: NotificationData) => void>();
  const notifications: Notifications = {
    getPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    canScheduleExactAlarms: async () => true,
    openExactAlarmSettings: async () => {},
    schedule: async notification => {
      scheduled.set(notification.id, notification);
    },
    cancel: async id => {
      scheduled.delete(id);
    },
    listScheduledIds: async () => [...scheduled.keys()],
    subscribeToTaps: listener => {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
  return {
    ...notifications,
    scheduled,
    emitTap: (data: NotificationData) =>
      tapListeners.forEach(listener => listener(data)),
  };
}
