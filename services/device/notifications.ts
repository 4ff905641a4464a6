import type { PermissionStatus } from './permissions';

export type NotificationData = Record<string, string>;

export interface LocalNotification {
  /** Scheduling an id again replaces the earlier notification. */
  id: string;
  /** A timer uses an exact alarm; a reminder may be deferred by the system. Both play a sound. */
  kind: 'timer' | 'reminder';
  title: string;
  body: string;
  /** Unix time in milliseconds; must be in the future. */
  timestamp: number;
  /** Passed to the tap listeners. */
  data: NotificationData;
}

export interface Notifications {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** False on Android until the user allows "Alarms & reminders"; timers are then inexact. */
  canScheduleExactAlarms(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  schedule(notification: LocalNotification): Promise<void>;
  /** Removes the notification, whether it is pending or displayed. */
  cancel(id: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /**
   * Calls `listener` on each tap and returns the unsubscribe function. A tap that
   * arrived with no listener, such as the one that launched the app, goes to the
   * next subscriber, so subscribe in one place.
   */
  subscribeToTaps(listener: (data: NotificationData) => void): () => void;
}

export interface PushService {
  /** Returns this device's push token, or null when the user declines. */
  register(): Promise<string | null>;
  send(userId: string, text: string): Promise<void>;
}
