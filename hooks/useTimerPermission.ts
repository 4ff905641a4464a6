import { useQuery } from '@tanstack/react-query';
import { useDevice } from '../services/device';
import { useNotificationPermission } from './useNotificationPermission';

/** The permission that keeps a timer from ringing on time on a locked phone. */
export type MissingPermission = 'notifications' | 'exactAlarms';

/** Both permissions are read again whenever the app returns to the foreground. */
export function useTimerPermission() {
  const { notifications } = useDevice();
  const notificationPermission = useNotificationPermission();
  const { data: canScheduleExactAlarms = true } = useQuery({
    queryKey: ['exactAlarmPermission'],
    queryFn: () => notifications.canScheduleExactAlarms(),
    staleTime: 0,
  });

  function getMissingPermission(): MissingPermission | null {
    if (notificationPermission.isMissing) {
      return 'notifications';
    }
    return canScheduleExactAlarms ? null : 'exactAlarms';
  }

  return {
    missingPermission: getMissingPermission(),
    /** True until the user has answered the system's prompt. */
    canPrompt: notificationPermission.status === 'undetermined',
    /** Shows the prompt, or the settings page, for the missing permission. */
    enable: notificationPermission.isMissing
      ? notificationPermission.enable
      : () => notifications.openExactAlarmSettings(),
  };
}
