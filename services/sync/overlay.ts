import { addDecimals } from '../../utils/decimal';
import { convertQuantity } from '../../utils/quantity';
import type { PantryEventInput, PantryItem } from '../api';
import type { CookMutation, OutboxEntry, RecordMutation } from './mutations';
import {
  COLLECTION_NAMES,
  type Collections,
  createCollections,
  getCollection,
  isDeleted,
  type SyncedRecord,
} from './records';

/** Returns the records as the user sees them: the server's copies with the outbox applied in order. */
export function overlayOutbox(
  serverRecords: Collections,
  entries: readonly OutboxEntry[],
): Collections {
  const view = createCollections(serverRecords);
  for (const entry of entries) {
    const { mutation } = entry;
    switch (mutation.type) {
      case 'pantryEvent':
        overlayEvent(view, entry, mutation.event);
        break;
      case 'cookConfirmation':
      case 'cookUndo':
        overlayCook(view, entry, mutation);
        break;
      default:
        overlayRecord(view, entry, mutation);
    }
  }
  return view;
}

/** Reuses the records and maps of `previous` that did not change, so that React skips them. */
export function shareUnchanged(
  previous: Collections,
  next: Collections,
): Collections {
  const unchangedCollections = COLLECTION_NAMES.flatMap(name => {
    const previousRecords = getCollection(previous, name);
    const records = getCollection(next, name);
    let isChanged = records.size !== previousRecords.size;
    for (const [id, record] of records) {
      const previousRecord = previousRecords.get(id);
      if (previousRecord && hasEqualFields(previousRecord, record)) {
        records.set(id, previousRecord);
      } else {
        isChanged = true;
      }
    }
    return isChanged ? [] : [[name, previousRecords]];
  });
  return { ...next, ...Object.fromEntries(unchangedCollections) };
}

function hasEqualFields(left: SyncedRecord, right: SyncedRecord): boolean {
  const fieldNames = Object.keys(right) as (keyof SyncedRecord)[];
  return left === right || fieldNames.every(name => left[name] === right[name]);
}

function includesEntry(record: SyncedRecord, entry: OutboxEntry): boolean {
  return (
    entry.appliedRevision !== null && record.revision >= entry.appliedRevision
  );
}

function overlayRecord(
  view: Collections,
  entry: OutboxEntry,
  mutation: RecordMutation,
) {
  const records = getCollection(view, mutation.type);
  const { id } = mutation.record;
  const current = records.get(id);
  if (!current) {
    records.set(id, mutation.record);
    return;
  }
  const staysDeleted = isDeleted(current) && !mutation.isRestore;
  if (staysDeleted || includesEntry(current, entry)) {
    return;
  }
  const edited =
    mutation.type === 'pantryItems' && 'expiryDate' in current
      ? mergePantryItem(current, mutation)
      : mutation.record;
  records.set(id, { ...edited, revision: current.revision });
}

function mergePantryItem(
  current: PantryItem,
  { record, isQuantityTyped }: RecordMutation<'pantryItems'>,
): PantryItem {
  const { quantity, purchasedQuantity, unit } = isQuantityTyped
    ? record
    : current;
  const merged = { ...record, quantity, purchasedQuantity, unit };
  const emptyState = current.state === 'discarded' ? 'discarded' : 'used';
  return { ...merged, state: deriveState(merged, emptyState) };
}

function overlayEvent(
  view: Collections,
  entry: OutboxEntry,
  event: PantryEventInput,
) {
  const item = view.pantryItems.get(event.pantryItemId);
  if (!item || includesEntry(item, entry)) {
    return;
  }
  const delta =
    convertQuantity(event.quantityDelta, event.unit ?? item.unit, item.unit) ??
    0;
  const changed = {
    ...item,
    quantity: Math.max(addDecimals(item.quantity, delta), 0),
  };
  const emptyState = event.kind === 'discard' ? 'discarded' : 'used';
  view.pantryItems.set(item.id, {
    ...changed,
    state: deriveState(changed, emptyState),
  });
}

function overlayCook(
  view: Collections,
  entry: OutboxEntry,
  { type, cookSessionId, deductions, at }: CookMutation,
) {
  const isUndo = type === 'cookUndo';
  for (const { pantryItemId, quantity, unit } of deductions) {
    const quantityDelta = isUndo ? quantity : -quantity;
    const kind = 'cook_deduct';
    overlayEvent(view, entry, { pantryItemId, kind, quantityDelta, unit, at });
  }
  const session = view.cookSessions.get(cookSessionId);
  if (session && !includesEntry(session, entry)) {
    view.cookSessions.set(cookSessionId, {
      ...session,
      state: isUndo ? 'abandoned' : 'done',
      finishedAt: at,
    });
  }
}

function deriveState(
  item: PantryItem,
  emptyState: 'used' | 'discarded',
): PantryItem['state'] {
  if (isDeleted(item)) {
    return 'deleted';
  }
  return item.quantity > 0 ? 'active' : emptyState;
}
