import { useMemo } from 'react';
import { v4 as createUuid } from 'uuid';
import type { PantryItem } from '../services/api';
import type { Undo } from '../services/sync';
import {
  computeItemChanges,
  computeUnitPrice,
  type FoodDetails,
} from '../utils/pantryItem';
import { useCatalogue } from './useCatalogue';
import { useRecordEditor, useRecords } from './useRecords';
import { useToday } from './useToday';

/** Returns the active items, in no particular order. */
export function usePantryItems(): PantryItem[] {
  return useRecords('pantryItems');
}

/** Every action works offline, takes effect at once and returns its Undo. */
export function usePantryActions() {
  const editor = useRecordEditor();
  const catalogue = useCatalogue();
  const today = useToday();

  return useMemo(
    () => ({
      addItem(details: FoodDetails): Undo {
        const id = createUuid();
        editor.create('pantryItems', {
          ...details,
          id,
          canonicalName: catalogue.getCanonicalName(details.name),
          purchasedQuantity: details.quantity,
          isQuantityEstimated: false,
          unitPrice: computeUnitPrice(details.price, details.quantity),
          openedOn: null,
          purchasedOn: today,
          sourceLineId: null,
          storeName: null,
          state: 'active',
        });
        return () => editor.delete('pantryItems', id);
      },

      editItem(
        item: PantryItem,
        edits: Partial<FoodDetails & Pick<PantryItem, 'openedOn'>>,
      ): Undo {
        const { name = item.name } = edits;
        return editor.update('pantryItems', item.id, {
          ...computeItemChanges(item, edits),
          ...(name !== item.name && {
            canonicalName: catalogue.getCanonicalName(name),
          }),
        });
      },

      /** `quantity` is in the item's unit; by default all of it. */
      markUsed: (itemId: string, quantity?: number): Undo =>
        editor.consume(itemId, 'used', quantity),

      discardItem: (itemId: string): Undo => editor.consume(itemId, 'discard'),

      deleteItem: (itemId: string): Undo =>
        editor.delete('pantryItems', itemId),
    }),
    [editor, catalogue, today],
  );
}
