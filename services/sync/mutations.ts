import type {
  ApiClient,
  Deduction,
  PantryEvent,
  PantryEventInput,
} from '../api';
import type { CollectionName, RecordTypes } from './records';

/** Stores `record`, which is the whole record as the user saw it after the edit. */
export type RecordMutation<Name extends CollectionName = CollectionName> = {
  [N in Name]: {
    type: N;
    record: RecordTypes[N];
    /** Undoes a deletion. */
    isRestore?: boolean;
    /** Pantry items only. Otherwise the quantity follows from the item's events. */
    isQuantityTyped?: boolean;
  };
}[Name];

export interface PantryEventMutation {
  type: 'pantryEvent';
  event: PantryEventInput;
}

export interface CookMutation {
  type: 'cookConfirmation' | 'cookUndo';
  cookSessionId: string;
  deductions: Deduction[];
  at: string;
}

export type Mutation = RecordMutation | PantryEventMutation | CookMutation;

export interface OutboxEntry {
  /** The mutation id, or the event id of a pantry event. */
  id: string;
  mutation: Mutation;
  /** The server's revision that includes the mutation; null until the server is known to have it. */
  appliedRevision: number | null;
}

/** Sends the entry and returns a revision that includes it. Sending it again changes nothing. */
export async function sendEntry(
  api: ApiClient,
  { id, mutation }: OutboxEntry,
): Promise<number> {
  switch (mutation.type) {
    case 'pantryEvent': {
      const event = await api.put('/records/pantry_event/{id}', {
        path: { id },
        body: mutation.event,
      });
      return event.revision;
    }
    case 'cookConfirmation': {
      const result = await api.post('/cook-sessions/{id}/confirm', {
        path: { id: mutation.cookSessionId },
        body: { deductions: mutation.deductions, at: mutation.at },
      });
      return result.cookSession.revision;
    }
    case 'cookUndo': {
      const result = await api.post('/cook-sessions/{id}/undo', {
        path: { id: mutation.cookSessionId },
      });
      return result.cookSession.revision;
    }
    default:
      return (await putRecord(api, id, mutation)).revision;
  }
}

/** The server ignores the record's read-only fields. */
function putRecord(
  api: ApiClient,
  mutationId: string,
  { type, record, isRestore, isQuantityTyped }: RecordMutation,
) {
  const path = { id: record.id };
  const metadata = { mutationId, isRestore };
  switch (type) {
    case 'pantryItems': {
      const quantity = isQuantityTyped ? record.quantity : null;
      const body = { ...record, ...metadata, quantity };
      return api.put('/records/pantry_item/{id}', { path, body });
    }
    case 'shoppingItems': {
      const body = { ...record, ...metadata };
      return api.put('/records/shopping_item/{id}', { path, body });
    }
    case 'mealPlanEntries': {
      const body = { ...record, ...metadata };
      return api.put('/records/meal_plan_entry/{id}', { path, body });
    }
    case 'cookSessions': {
      const body = { ...record, ...metadata };
      return api.put('/records/cook_session/{id}', { path, body });
    }
  }
}

/** Whether a pulled event shows that the server applied the entry, although its response may have been lost. */
export function isCausedBy(
  event: PantryEvent,
  { id, mutation }: OutboxEntry,
): boolean {
  switch (mutation.type) {
    case 'pantryEvent':
      return event.id === id;
    case 'cookConfirmation':
    case 'cookUndo':
      return (
        event.cookSessionId === mutation.cookSessionId &&
        (event.reversesEventId !== null) === (mutation.type === 'cookUndo')
      );
    default:
      return false;
  }
}

/** Returns the ids of the records that the mutation changes. */
export function listRecordIds(mutation: Mutation): string[] {
  switch (mutation.type) {
    case 'pantryEvent':
      return [mutation.event.pantryItemId];
    case 'cookConfirmation':
    case 'cookUndo':
      return [
        mutation.cookSessionId,
        ...mutation.deductions.map(deduction => deduction.pantryItemId),
      ];
    default:
      return [mutation.record.id];
  }
}
