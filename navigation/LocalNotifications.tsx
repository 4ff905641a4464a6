import {
  useExpiryReminders,
  useNotificationTaps,
  useTimerAlerts,
} from '../hooks/useLocalNotifications';

/** A component of its own, so that a pantry edit does not re-render the navigator. */
export function LocalNotifications() {
  useExpiryReminders();
  useTimerAlerts();
  useNotificationTaps();
  return null;
}
