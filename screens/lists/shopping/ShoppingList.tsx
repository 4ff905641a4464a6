import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import pluralize from 'pluralize';
import { useState } from 'react';
import { View } from 'react-native';
import { SectionTitle } from '../../../components/SectionTitle';
import { StatusPlaceholder } from '../../../components/StatusPlaceholder';
import { useKeyboardHeight } from '../../../components/useKeyboardHeight';
import { useCatalogue } from '../../../hooks/useCatalogue';
import { useFoodConflicts } from '../../../hooks/useFoodConflicts';
import {
  useShoppingActions,
  useShoppingRows,
} from '../../../hooks/useShoppingList';
import { useSmartPlan } from '../../../hooks/useSmartPlan';
import { useUndoToast } from '../../../hooks/useUndoToast';
import type { CalendarDate } from '../../../services/api';
import { useDevice } from '../../../services/device';
import { groupByAisle, type ShoppingRow } from '../../../utils/shoppingRows';
import { SectionedList } from '../SectionedList';
import { AddItemField } from './AddItemField';
import { ChecklistRow } from './ChecklistRow';
import { EditItemSheet } from './EditItemSheet';
import { SmartPlanCard } from './SmartPlanCard';

interface ShoppingListProps {
  /** Called with the date of the smart plan's first dinner. */
  onDinnersPlanned(date: CalendarDate): void;
}

export function ShoppingList({ onDinnersPlanned }: ShoppingListProps) {
  const { haptics } = useDevice();
  const rows = useShoppingRows();
  const catalogue = useCatalogue();
  const getConflicts = useFoodConflicts();
  const offer = useSmartPlan();
  const { setRowChecked, deleteRows } = useShoppingActions();
  const showUndoToast = useUndoToast();
  const isTyping = useKeyboardHeight() > 0;
  const [editedItemId, setEditedItemId] = useState<string>();
  const editedRow = rows.find(({ items }) =>
    items.some(({ id }) => id === editedItemId),
  );
  const checkedRows = rows.filter(({ isChecked }) => isChecked);

  function deleteRow(row: ShoppingRow) {
    showUndoToast(`${row.name} deleted`, deleteRows([row]));
  }

  function clearCheckedRows() {
    const countText = pluralize('item', checkedRows.length, true);
    showUndoToast(`${countText} cleared`, deleteRows(checkedRows));
  }

  function renderRow(row: ShoppingRow) {
    return (
      <ChecklistRow
        row={row}
        emoji={catalogue.get(row.canonicalName)?.icon}
        conflicts={getConflicts(row)}
        onCheck={isChecked => {
          haptics.play('selection');
          setRowChecked(row, isChecked);
        }}
        onEdit={() => setEditedItemId(row.id)}
        onDelete={() => deleteRow(row)}
      />
    );
  }

  const header = (
    <View className="gap-3.5 pt-2.5">
      {/* The card would push the field and its suggestions behind the keyboard. */}
      {offer && !isTyping && (
        <SmartPlanCard offer={offer} onPlanned={onDinnersPlanned} />
      )}
      <AddItemField rows={rows} />
      {rows.length > 0 && (
        <SectionTitle
          variant="cardTitle"
          title={checkedRows.length === rows.length ? 'All done' : 'To buy'}
          detail={
            checkedRows.length > 0
              ? `${checkedRows.length} of ${rows.length}`
              : pluralize('item', rows.length, true)
          }
          action={
            checkedRows.length > 0
              ? { label: 'Clear ticked', onPress: clearCheckedRows }
              : undefined
          }
          className="-my-2"
        />
      )}
    </View>
  );

  return (
    <>
      <SectionedList
        sections={groupByAisle(rows, catalogue)}
        renderRow={renderRow}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <StatusPlaceholder
            icon={ShoppingBasket}
            emojis={['🥖', '🍋', '🥚']}
            title="Nothing to buy"
            message="Type something like “2 kg potatoes”, or add what’s missing from a recipe or your plan."
            className={offer ? 'mt-2' : 'mt-[12%]'}
          />
        }
      />
      {editedRow && (
        <EditItemSheet
          row={editedRow}
          onDelete={() => deleteRow(editedRow)}
          onClose={() => setEditedItemId(undefined)}
        />
      )}
    </>
  );
}
