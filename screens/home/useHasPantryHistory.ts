import { useSavings } from '../../hooks/useSavings';
import { useSyncSnapshot } from '../../hooks/useSync';

/** Whether the pantry holds or has held an item. The savings cover finished items that this device does not store. */
export function useHasPantryHistory(): boolean {
  const hasRecords = useSyncSnapshot(
    snapshot => snapshot.records.pantryItems.size > 0,
  );
  const months = useSavings().data?.months ?? [];
  return (
    hasRecords || months.some(month => month.rescued + month.discarded > 0)
  );
}
