import Check from 'lucide-react-native/icons/check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { ExpiryBadge } from '../../components/ExpiryBadge';
import { FoodRow } from '../../components/FoodRow';
import { FoodTile } from '../../components/FoodTile';
import { GroupedRow, type GroupPosition } from '../../components/GroupedRow';
import {
  type SwipeAction,
  SwipeActionRow,
} from '../../components/SwipeActionRow';
import type { GetFoodConflicts } from '../../hooks/useFoodConflicts';
import type { CalendarDate, PantryItem } from '../../services/api';
import { formatLongDate, formatRelativeDate } from '../../utils/calendarDate';
import type { Catalogue } from '../../utils/Catalogue';
import { getExpiryStatus } from '../../utils/expiry';
import { formatMoney } from '../../utils/money';
import { describeQuantity } from '../../utils/quantity';
import type { ItemRemoval } from './useItemRemoval';

/** What all rows share. Keeping its identity stable lets an unchanged row skip its render. */
export interface PantryRowContext {
  today: CalendarDate;
  currency: string;
  catalogue: Catalogue;
  getConflicts: GetFoodConflicts;
  removal: ItemRemoval;
  onSelect(itemId: string): void;
}

interface PantryRowProps extends GroupPosition {
  item: PantryItem;
  context: PantryRowContext;
}

function describeItem(item: PantryItem, { today, currency }: PantryRowContext) {
  const status = getExpiryStatus(item.expiryDate, today);
  const price = item.price !== null && formatMoney(item.price, currency);
  return [
    describeQuantity(item),
    item.openedOn && 'Opened',
    status === 'soon' || status === 'expired'
      ? formatRelativeDate(item.expiryDate, today)
      : price,
  ]
    .filter(Boolean)
    .join(' · ');
}

export const PantryRow = memo(function PantryRowContent({
  item,
  context,
  ...position
}: PantryRowProps) {
  const { today, catalogue, getConflicts, removal, onSelect } = context;
  const actions: SwipeAction[] = [
    {
      label: 'Used',
      icon: Check,
      tone: 'success',
      onPress: () => removal.markUsed(item),
    },
    {
      label: 'Discard',
      icon: Trash2,
      tone: 'warning',
      onPress: () => removal.discard(item),
    },
    {
      label: 'Delete',
      icon: X,
      tone: 'danger',
      onPress: () => removal.delete(item),
    },
  ];
  return (
    <GroupedRow {...position}>
      <SwipeActionRow itemId={item.id} actions={actions}>
        {actionProps => (
          <FoodRow
            name={item.name}
            details={describeItem(item, context)}
            conflicts={getConflicts(item)}
            leading={
              <FoodTile emoji={catalogue.get(item.canonicalName)?.icon} />
            }
            trailing={
              <ExpiryBadge expiryDate={item.expiryDate} today={today} />
            }
            trailingLabel={`use by ${formatLongDate(item.expiryDate, today)}`}
            onPress={() => onSelect(item.id)}
            {...actionProps}
          />
        )}
      </SwipeActionRow>
    </GroupedRow>
  );
});
