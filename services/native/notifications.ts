import notifee, {
  AlarmType,
  type AndroidChannel,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { PALETTES } from '../../theme/colors';
import type {
  KeyValueStore,
  LocalNotification,
  NotificationData,
  Notifications,
  PermissionStatus,
} from '../device';

const HAS_REQUESTED_KEY = 'notifications.hasRequestedPermission';

const CHANNELS: Record<LocalNotification['kind'], AndroidChannel> = {
  timer: {
    id: 'timers',
    name: 'Cooking timers',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
  reminder: {
    id: 'reminders',
    name: 'Expiry reminders',
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  },
};

/** Only Android 12 and later can report the setting as disabled. */
async function canScheduleExactAlarms(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function schedule({ kind, timestamp, ...content }: LocalNotification) {
  const channel = CHANNELS[kind];
  await notifee.createChannel(channel);
  // Without the permission, an exact alarm is never delivered; an inexact one is only late.
  const isExact = kind === 'timer' && (await canScheduleExactAlarms());
  await notifee.createTriggerNotification(
    {
      ...content,
      android: {
        channelId: channel.id,
        importance: channel.importance,
        sound: 'default',
        smallIcon: 'ic_notification',
        color: PALETTES.light.accent,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      alarmManager: {
        type: isExact
          ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
          : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
      },
    },
  );
}

function listenForTaps(): Notifications['subscribeToTaps'] {
  const listeners = new Set<(data: NotificationData) => void>();
  // One slot, so a launch tap that Android reports both ways is delivered once.
  let undeliveredTap: NotificationData | undefined;

  function deliverTap(notification?: Notification) {
    const data = (notification?.data ?? {}) as NotificationData;
    undeliveredTap = listeners.size === 0 ? data : undefined;
    listeners.forEach(listener => listener(data));
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      deliverTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the launch tap as a foreground event.
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then(initial => initial && deliverTap(initial.notification));
  }

  return listener => {
    listeners.add(listener);
    if (undeliveredTap) {
      listener(undeliveredTap);
      undeliveredTap = undefined;
    }
    return () => listeners.delete(listener);
  };
}

/** Call it once, while the bundle loads: notifee needs its background handler by then. */
export function createNotifeeNotifications(
  store: KeyValueStore,
): Notifications {
  async function getPermission(): Promise<PermissionStatus> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
      return 'granted';
    }
    // Android reports DENIED before the first request too.
    return (await store.getItem(HAS_REQUESTED_KEY)) ? 'denied' : 'undetermined';
  }

  return {
    getPermission,
    async requestPermission() {
      await notifee.requestPermission();
      await store.setItem(HAS_REQUESTED_KEY, 'true');
      return getPermission();
    },
    canScheduleExactAlarms,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    schedule,
    cancel: id => notifee.cancelNotification(id),
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    subscribeToTaps: listenForTaps(),
  };
}
