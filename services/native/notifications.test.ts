import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  type InitialNotification,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createMemoryKeyValueStore } from '../../dev/standIns/memory/memoryStorage';
import type { LocalNotification } from '../device';
import { createNotifeeNotifications } from './notifications';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const library = jest.mocked(notifee);
const TIMER: LocalNotification = {
  id: 'timer-1',
  kind: 'timer',
  title: 'Time’s up',
  body: 'Simmer the sauce',
  timestamp: Date.parse('2027-01-12T18:10:00Z'),
  data: { cookSessionId: 'session-1' },
};
const PRESS_EVENT = {
  type: EventType.PRESS,
  detail: { notification: { data: TIMER.data } },
};

function setSettings({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
}) {
  library.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
    android: { alarm },
  } as NotificationSettings);
}

function createNotifications() {
  return createNotifeeNotifications(createMemoryKeyValueStore());
}

function getScheduledTrigger() {
  return library.createTriggerNotification.mock.lastCall?.[1];
}

beforeEach(() => {
  jest.clearAllMocks();
  setSettings({});
});

describe('schedule', () => {
  it('gives a timer an exact alarm that fires on an idle phone', async () => {
    await createNotifications().schedule(TIMER);

    expect(getScheduledTrigger()).toEqual({
      type: TriggerType.TIMESTAMP,
      timestamp: TIMER.timestamp,
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    });
  });

  it('gives a timer a sound on both platforms', async () => {
    await createNotifications().schedule(TIMER);

    expect(library.createChannel.mock.lastCall?.[0]).toMatchObject({
      id: 'timers',
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    expect(library.createTriggerNotification.mock.lastCall?.[0]).toMatchObject({
      id: TIMER.id,
      android: { channelId: 'timers' },
      ios: { sound: 'default' },
    });
  });

  // Regression case 20: Android 14 drops an exact alarm that the app may not set.
  it('falls back to an inexact alarm when exact alarms are denied', async () => {
    setSettings({ alarm: AndroidNotificationSetting.DISABLED });

    await createNotifications().schedule(TIMER);

    expect(getScheduledTrigger()).toMatchObject({
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  it('gives a reminder an inexact alarm', async () => {
    await createNotifications().schedule({ ...TIMER, kind: 'reminder' });

    expect(getScheduledTrigger()).toMatchObject({
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });
});

it('reports a permission as denied only after it was requested', async () => {
  setSettings({ authorizationStatus: AuthorizationStatus.DENIED });
  const notifications = createNotifications();

  expect(await notifications.getPermission()).toBe('undetermined');
  expect(await notifications.requestPermission()).toBe('denied');
});

describe('taps', () => {
  it('reach a subscriber', () => {
    const listener = jest.fn();
    createNotifications().subscribeToTaps(listener);

    library.onForegroundEvent.mock.lastCall?.[0](PRESS_EVENT);

    expect(listener.mock.calls).toEqual([[TIMER.data]]);
  });

  it('do not include a dismissal', () => {
    const listener = jest.fn();
    createNotifications().subscribeToTaps(listener);

    library.onForegroundEvent.mock.lastCall?.[0]({
      ...PRESS_EVENT,
      type: EventType.DISMISSED,
    });

    expect(listener).not.toHaveBeenCalled();
  });

  it('include, once, the one that launched the app on Android', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    library.getInitialNotification.mockResolvedValue(
      PRESS_EVENT.detail as InitialNotification,
    );
    const notifications = createNotifications();
    await library.onBackgroundEvent.mock.lastCall?.[0](PRESS_EVENT);
    const listener = jest.fn();

    notifications.subscribeToTaps(listener)();
    notifications.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[TIMER.data]]);
    platform.restore();
  });
});
