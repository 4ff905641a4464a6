import type {
  CookSession,
  MealPlanEntry,
  PantryItem,
  ShoppingItem,
} from '../api';

/** The record types that a device replicates, by their name in a sync page. */
export interface RecordTypes {
  pantryItems: PantryItem;
  shoppingItems: ShoppingItem;
  mealPlanEntries: MealPlanEntry;
  cookSessions: CookSession;
}

export type CollectionName = keyof RecordTypes;

export type SyncedRecord = RecordTypes[CollectionName];

/** Records by id, tombstones and finished items included. */
export type Collections = {
  [Name in CollectionName]: Map<string, RecordTypes[Name]>;
};

export const COLLECTION_NAMES: CollectionName[] = [
  'pantryItems',
  'shoppingItems',
  'mealPlanEntries',
  'cookSessions',
];

/** Returns new maps that hold the records of `source`, if it is given. */
export function createCollections(source?: Collections): Collections {
  return {
    pantryItems: new Map(source?.pantryItems),
    shoppingItems: new Map(source?.shoppingItems),
    mealPlanEntries: new Map(source?.mealPlanEntries),
    cookSessions: new Map(source?.cookSessions),
  };
}

export function getCollection(
  collections: Collections,
  name: CollectionName,
): Map<string, SyncedRecord> {
  return collections[name];
}

export function isDeleted(record: SyncedRecord): boolean {
  return 'deletedAt' in record && record.deletedAt !== null;
}

/** Whether no screen lists the record. It is then kept only for Undo. */
export function isFinished(record: SyncedRecord): boolean {
  return (
    isDeleted(record) ||
    ('state' in record &&
      ['used', 'discarded', 'abandoned'].includes(record.state))
  );
}
