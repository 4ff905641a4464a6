import { useNavigation } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useSyncExternalStore,
} from 'react';
import { useShowToast } from '../components/ToastProvider';
import { useHouseholdServices, useSession } from '../contexts/SessionContext';
import { type LocalNotification, useDevice } from '../services/device';
import {
  type NotificationKind,
  NotificationScheduler,
} from '../services/notifications/NotificationScheduler';
import { buildReminders } from '../services/notifications/reminders';
import { buildTimerAlerts } from '../services/notifications/timerAlerts';
import { isUnfinished, useUnfinishedCooks } from './useCookSessions';
import { useHousehold } from './useHousehold';
import { useNotificationPermission } from './useNotificationPermission';
import { usePantryItems } from './usePantry';
import { useTimerPermission } from './useTimerPermission';
import { useToday } from './useToday';

function useScheduler(kind: NotificationKind): NotificationScheduler {
  const device = useDevice();
  return useMemo(() => new NotificationScheduler(device, kind), [device, kind]);
}

/** Rebuilds the daily reminders on each change of pantry, hour, date or time zone. */
export function useExpiryReminders(): void {
  const { clock } = useDevice();
  const scheduler = useScheduler('reminder');
  const items = usePantryItems();
  const today = useToday();
  const { reminderHour } = useHousehold();
  const permission = useNotificationPermission();
  const timeZone = useSyncExternalStore(focusManager.subscribe, () =>
    clock.getTimeZone(),
  );

  useEffect(() => {
    scheduler.replace(buildReminders(items, today, reminderHour));
  }, [scheduler, items, today, reminderHour, timeZone, permission.status]);

  const shouldPrompt = permission.status === 'undetermined' && items.length > 0;
  const showPrompt = useEffectEvent(permission.enable);
  useEffect(() => {
    if (shouldPrompt) {
      showPrompt();
    }
  }, [shouldPrompt]);
}

/** Keeps one notification scheduled for each running timer of an unfinished cook. */
export function useTimerAlerts(): void {
  const scheduler = useScheduler('timer');
  const showToast = useShowToast();
  const sessions = useUnfinishedCooks();
  const { progressById } = useHouseholdServices().cookProgress;
  const progress = useSyncExternalStore(
    progressById.subscribe,
    progressById.get,
  );
  const { missingPermission } = useTimerPermission();
  const alerts = useMemo(
    () =>
      sessions.flatMap(({ id }) =>
        buildTimerAlerts(id, progress[id]?.timers ?? []),
      ),
    [sessions, progress],
  );

  // Scheduling again after a permission is granted makes the alarms exact.
  useEffect(() => {
    scheduler.replace(alerts).catch(() =>
      showToast({
        title: 'Your timer may not ring',
        message: 'Keep Larderly open to watch it.',
      }),
    );
  }, [scheduler, alerts, missingPermission, showToast]);

  useInAppAlerts(alerts, missingPermission !== null);
}

/** Shows each alert as a toast when it is due, for a phone that would not deliver it on time. */
function useInAppAlerts(alerts: LocalNotification[], isEnabled: boolean): void {
  const { clock, haptics } = useDevice();
  const showToast = useShowToast();
  useEffect(() => {
    const now = clock.getCurrentTime().getTime();
    const timeouts = alerts
      .filter(({ timestamp }) => isEnabled && timestamp > now)
      .map(({ title, body, timestamp }) =>
        setTimeout(() => {
          haptics.play('warning');
          showToast({ title, message: body });
        }, timestamp - now),
      );
    return () => timeouts.forEach(timeout => clearTimeout(timeout));
  }, [alerts, isEnabled, clock, haptics, showToast]);
}

/** Opens the expiring items for a reminder, and the step for a timer. */
export function useNotificationTaps(): void {
  const { notifications } = useDevice();
  const { editor, cookProgress } = useHouseholdServices();
  const navigation = useNavigation();
  useEffect(
    () =>
      notifications.subscribeToTaps(({ kind, cookSessionId, stepIndex }) => {
        if (kind === 'reminder') {
          navigation.navigate(
            'Tabs',
            { screen: 'Pantry', params: { filter: 'expiring' } },
            { pop: true },
          );
        } else if (
          cookSessionId &&
          isUnfinished(editor.find('cookSessions', cookSessionId))
        ) {
          cookProgress.update(cookSessionId, { stepIndex: Number(stepIndex) });
          navigation.navigate('CookingMode', { cookSessionId }, { pop: true });
        }
      }),
    [notifications, navigation, editor, cookProgress],
  );
}

/** Cancels all notifications once the user has signed out or left the household. An expired token keeps them. */
export function useNotificationCleanup(): void {
  const { household, expiredUser } = useSession();
  const timerScheduler = useScheduler('timer');
  const reminderScheduler = useScheduler('reminder');
  const hasLeft = !household && !expiredUser;
  useEffect(() => {
    if (hasLeft) {
      timerScheduler.replace([]);
      reminderScheduler.replace([]);
    }
  }, [hasLeft, timerScheduler, reminderScheduler]);
}
