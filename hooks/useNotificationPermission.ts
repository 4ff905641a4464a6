import { useQuery } from '@tanstack/react-query';
import { useDevice } from '../services/device';

/** The permission is read again whenever the app returns to the foreground, as it does from the system settings. */
export function useNotificationPermission() {
  const { notifications, systemSettings } = useDevice();
  const { data: status, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermission(),
    staleTime: 0,
  });
  return {
    status,
    isMissing: status !== undefined && status !== 'granted',
    /** Shows the system's prompt, or its settings once the user has declined. */
    async enable() {
      await (status === 'denied'
        ? systemSettings.open()
        : notifications.requestPermission());
      await refetch();
    },
  };
}
