import pluralize from 'pluralize';
import { useMemo } from 'react';
import { usePantryActions } from '../../hooks/usePantry';
import { useUndoToast } from '../../hooks/useUndoToast';
import type { PantryItem } from '../../services/api';
import { useDevice } from '../../services/device';
import { combineUndos } from '../../utils/combineUndos';
import { addDecimals } from '../../utils/decimal';
import { formatQuantity } from '../../utils/quantity';

export type ItemRemoval = ReturnType<typeof useItemRemoval>;

/** The ways in which food leaves the pantry. Each shows a toast with Undo. */
export function useItemRemoval(onBeforeRemove?: () => void) {
  const actions = usePantryActions();
  const showUndoToast = useUndoToast();
  const { haptics } = useDevice();

  return useMemo(
    () => ({
      markUsed({ id, name, quantity, unit }: PantryItem, amount = quantity) {
        const remainder = addDecimals(quantity, -amount);
        onBeforeRemove?.();
        haptics.play('success');
        showUndoToast(
          remainder > 0
            ? `${name}: ${formatQuantity(remainder, unit)} left`
            : `${name} used up`,
          actions.markUsed(id, amount),
        );
      },

      discard({ id, name }: PantryItem) {
        onBeforeRemove?.();
        showUndoToast(`${name} discarded`, actions.discardItem(id));
      },

      discardAll(items: PantryItem[]) {
        onBeforeRemove?.();
        const undos = items.map(item => actions.discardItem(item.id));
        showUndoToast(
          `${pluralize('item', items.length, true)} discarded`,
          combineUndos(undos),
        );
      },

      delete({ id, name }: PantryItem) {
        onBeforeRemove?.();
        showUndoToast(`${name} deleted`, actions.deleteItem(id));
      },
    }),
    [actions, haptics, onBeforeRemove, showUndoToast],
  );
}
