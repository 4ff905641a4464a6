import type {
  CalendarDate,
  Ingredient,
  Location,
  PantryItem,
  ShelfLife,
} from '../../services/api';
import {
  estimateExpiryAfterMove,
  estimateExpiryAfterOpening,
} from '../../utils/shelfLife';

export interface StorageChange {
  /** Completes "Milk …". */
  pastTense: 'opened' | 'frozen' | 'thawed';
  edits: Partial<Pick<PantryItem, 'location' | 'openedOn'>>;
  estimatedExpiry: CalendarDate;
}

/** Returns what Opened, Freeze and Thaw would each do to `item` today. */
export function planStorageChanges(
  item: PantryItem,
  ingredient: Ingredient | undefined,
  shelfLife: ShelfLife,
  today: CalendarDate,
): Record<'open' | 'freeze' | 'thaw', StorageChange> {
  const planMove = (location: Location) => ({
    edits: { location },
    estimatedExpiry: estimateExpiryAfterMove(item, shelfLife, location, today),
  });
  return {
    open: {
      pastTense: 'opened',
      edits: { openedOn: today },
      estimatedExpiry: estimateExpiryAfterOpening(item, shelfLife, today),
    },
    freeze: { pastTense: 'frozen', ...planMove('freezer') },
    thaw: {
      pastTense: 'thawed',
      ...planMove(ingredient?.location === 'cupboard' ? 'cupboard' : 'fridge'),
    },
  };
}
