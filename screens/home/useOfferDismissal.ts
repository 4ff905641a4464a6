import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useHousehold } from '../../hooks/useHousehold';
import { useDevice } from '../../services/device';

/** Remembers on this device that the household declined the staples offer. `isDismissed` is true until storage is read. */
export function useOfferDismissal() {
  const { keyValueStore } = useDevice();
  const queryClient = useQueryClient();
  const storageKey = `staplesOfferDismissed/${useHousehold().id}`;
  const { data: isDismissed = true } = useQuery({
    queryKey: [storageKey],
    queryFn: async () => (await keyValueStore.getItem(storageKey)) !== null,
    staleTime: Infinity,
  });

  function dismiss() {
    queryClient.setQueryData([storageKey], true);
    return keyValueStore.setItem(storageKey, 'true');
  }

  return { isDismissed, dismiss };
}
