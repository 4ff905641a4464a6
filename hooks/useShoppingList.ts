import { useMemo } from 'react';
import { v4 as createUuid } from 'uuid';
import type { ShoppingItem } from '../services/api';
import type { NewRecord, RecordEditor, Undo } from '../services/sync';
import { combineUndos } from '../utils/combineUndos';
import { addDecimals } from '../utils/decimal';
import type { ShoppingEntry } from '../utils/shoppingEntry';
import {
  computeUnlistedAmount,
  type FoodNeed,
  isListedFor,
  listOutstandingItems,
} from '../utils/shoppingNeeds';
import { mergeShoppingItems, type ShoppingRow } from '../utils/shoppingRows';
import { useCatalogue } from './useCatalogue';
import { usePantryItems } from './usePantry';
import { useRecordEditor, useRecords } from './useRecords';
import { useToday } from './useToday';

const MAX_NOTE_LENGTH = 200;

type ItemFields = Omit<NewRecord<'shoppingItems'>, 'id' | 'checked'>;

function createItem(editor: RecordEditor, fields: ItemFields) {
  const id = createUuid();
  editor.create('shoppingItems', { ...fields, id, checked: false });
  return { id, undo: () => editor.delete('shoppingItems', id) };
}

function deleteItems(editor: RecordEditor, items: ShoppingItem[]): Undo {
  return combineUndos(
    items.map(({ id }) => editor.delete('shoppingItems', id)),
  );
}

export function useShoppingRows(): ShoppingRow[] {
  const items = useRecords('shoppingItems');
  return useMemo(() => mergeShoppingItems(items), [items]);
}

/** Every action works offline, takes effect at once and returns its Undo. */
export function useShoppingActions() {
  const editor = useRecordEditor();
  const catalogue = useCatalogue();

  return useMemo(() => {
    const buildTypedFields = ({ name, amount }: ShoppingEntry) => ({
      name,
      canonicalName: catalogue.getCanonicalName(name),
      quantity: amount?.quantity ?? null,
      unit: amount?.unit ?? null,
      source: 'manual' as const,
    });
    const updateRow = (row: ShoppingRow, changes: Partial<ShoppingItem>) =>
      combineUndos(
        row.items.map(({ id }) => editor.update('shoppingItems', id, changes)),
      );

    return {
      /** Creates a record instead of raising an amount, so that additions from two devices both count. */
      addEntry: (entry: ShoppingEntry): Undo =>
        createItem(editor, { ...buildTypedFields(entry), note: null }).undo,

      setRowChecked: (row: ShoppingRow, checked: boolean): Undo =>
        updateRow(row, { checked }),

      renameRow: (row: ShoppingRow, name: string): Undo =>
        updateRow(row, {
          name,
          canonicalName: catalogue.getCanonicalName(name),
        }),

      /** Collapses the row's records into one that holds `entry`. */
      replaceRow: (row: ShoppingRow, entry: ShoppingEntry): Undo =>
        combineUndos([
          editor.update('shoppingItems', row.id, {
            ...buildTypedFields(entry),
            note: row.notes.join(', ').slice(0, MAX_NOTE_LENGTH) || null,
          }),
          deleteItems(
            editor,
            row.items.filter(({ id }) => id !== row.id),
          ),
        ]),

      deleteRows: (rows: ShoppingRow[]): Undo =>
        deleteItems(
          editor,
          rows.flatMap(({ items }) => items),
        ),
    };
  }, [editor, catalogue]);
}

/** Compares what recipes need with the stock and the list. */
export function useShoppingNeeds() {
  const editor = useRecordEditor();
  const catalogue = useCatalogue();
  const items = useRecords('shoppingItems');
  const pantryItems = usePantryItems();
  const today = useToday();
  const outstandingItems = listOutstandingItems(items, pantryItems, today);

  return {
    isCovered: (need: FoodNeed): boolean =>
      computeUnlistedAmount(need, outstandingItems, catalogue) === 0,

    /**
     * Lists the uncovered amount of each need, and returns the names of the foods that it added.
     * It ignores the items that are listed for `ignoredRecipeTitles`.
     */
    addNeeds(
      needs: FoodNeed[],
      ignoredRecipeTitles: string[] = [],
    ): { names: string[]; undo: Undo } {
      const itemIds = outstandingItems
        .filter(({ note }) => !ignoredRecipeTitles.includes(note ?? ''))
        .map(({ id }) => id);
      const names = new Set<string>();
      const undos: Undo[] = [];
      for (const need of needs) {
        // Read from the editor, because each addition changes what the next need lacks.
        const currentItems = itemIds.flatMap(
          id => editor.find('shoppingItems', id) ?? [],
        );
        const quantity = computeUnlistedAmount(need, currentItems, catalogue);
        if (quantity === 0) {
          continue;
        }
        const { name, canonicalName, source, note, unit } = need;
        const [ownItem] = currentItems
          .filter(item => isListedFor(item, need))
          .filter(item => !item.checked && item.unit === unit)
          .sort((left, right) => (right.quantity ?? 0) - (left.quantity ?? 0));
        if (ownItem) {
          undos.push(
            editor.update('shoppingItems', ownItem.id, {
              quantity: addDecimals(ownItem.quantity ?? 0, quantity),
            }),
          );
        } else {
          const fields = { name, canonicalName, source, note, quantity, unit };
          const { id, undo } = createItem(editor, fields);
          itemIds.push(id);
          undos.push(undo);
        }
        names.add(name);
      }
      return { names: [...names], undo: combineUndos(undos) };
    },
  };
}
