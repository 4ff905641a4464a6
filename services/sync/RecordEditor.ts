import moment from 'moment';
import type { Deduction, PantryItem } from '../api';
import type { Clock } from '../device/system';
import type { RecordMutation } from './mutations';
import type { CollectionName, RecordTypes } from './records';
import type { SyncEngine } from './SyncEngine';

/** Reverses an edit. */
export type Undo = () => void;

type DeletableName = Exclude<CollectionName, 'cookSessions'>;

type ManagedField = 'householdId' | 'updatedAt' | 'deletedAt' | 'revision';

export type NewRecord<Name extends CollectionName> = Omit<
  RecordTypes[Name],
  ManagedField
>;

export type RecordChanges<Name extends CollectionName> = Partial<
  Omit<NewRecord<Name>, 'id'>
>;

/** Turns the user's edits into outbox entries. Every method works offline and takes effect at once. */
export class RecordEditor {
  constructor(
    private readonly engine: SyncEngine,
    private readonly clock: Pick<Clock, 'getCurrentTime'>,
    private readonly householdId: string,
  ) {}

  /** Returns the record as it is shown now, even if it is deleted. */
  find<Name extends CollectionName>(
    name: Name,
    id: string,
  ): RecordTypes[Name] | undefined {
    return this.engine.snapshot.get().records[name].get(id);
  }

  create<Name extends CollectionName>(
    name: Name,
    fields: NewRecord<Name>,
  ): void {
    const record = {
      ...fields,
      ...(name !== 'cookSessions' && { deletedAt: null }),
      householdId: this.householdId,
      updatedAt: this.getTimestamp(),
      revision: 0,
    };
    const isQuantityTyped = name === 'pantryItems';
    this.engine.enqueue({
      type: name,
      record,
      isQuantityTyped,
    } as unknown as RecordMutation);
  }

  /** Pass a pantry item's `quantity` only when the user typed it. Undo restores the changed fields. */
  update<Name extends CollectionName>(
    name: Name,
    id: string,
    changes: RecordChanges<Name>,
  ): Undo {
    const previousFields = Object.entries(this.getRecord(name, id)).filter(
      ([fieldName]) => fieldName in changes,
    );
    const isQuantityTyped = name === 'pantryItems' && 'quantity' in changes;
    this.save(name, id, changes, { isQuantityTyped });
    return () =>
      this.save(name, id, Object.fromEntries(previousFields), {
        isQuantityTyped,
      });
  }

  delete(name: DeletableName, id: string): Undo {
    this.save(name, id, { deletedAt: this.getTimestamp() });
    return () => this.save(name, id, { deletedAt: null }, { isRestore: true });
  }

  /** Uses or discards `quantity` of the item, in the item's unit; by default all of it. */
  consume(itemId: string, kind: 'used' | 'discard', quantity?: number): Undo {
    const item: PantryItem = this.getRecord('pantryItems', itemId);
    const amount = Math.min(quantity ?? item.quantity, item.quantity);
    const target = { pantryItemId: itemId, unit: item.unit };
    const eventId = this.engine.enqueue({
      type: 'pantryEvent',
      event: {
        ...target,
        kind,
        quantityDelta: -amount,
        at: this.getTimestamp(),
      },
    });
    return () => {
      this.engine.enqueue({
        type: 'pantryEvent',
        event: {
          ...target,
          kind: 'edit',
          quantityDelta: amount,
          at: this.getTimestamp(),
          reversesEventId: eventId,
        },
      });
    };
  }

  /** Deducts from the pantry and marks the session done. Does nothing when it is done already. */
  confirmCookSession(cookSessionId: string, deductions: Deduction[]): void {
    if (this.getRecord('cookSessions', cookSessionId).state !== 'done') {
      const at = this.getTimestamp();
      const type = 'cookConfirmation';
      this.engine.enqueue({ type, cookSessionId, deductions, at });
    }
  }

  /** Reverses a confirmation. `deductions` are shown as restored until the server has the undo. */
  undoCookSession(cookSessionId: string, deductions: Deduction[]): void {
    if (this.getRecord('cookSessions', cookSessionId).state === 'done') {
      const at = this.getTimestamp();
      this.engine.enqueue({ type: 'cookUndo', cookSessionId, deductions, at });
    }
  }

  private save(
    name: CollectionName,
    id: string,
    changes: object,
    flags?: Pick<RecordMutation, 'isRestore' | 'isQuantityTyped'>,
  ): void {
    const shown = this.find(name, id);
    // An Undo can outlive its record, when the server rejects the record's creation.
    if (!shown) {
      return;
    }
    // The later updatedAt wins on the server, and this device's clock may be behind the last writer's.
    const updatedAt = moment
      .max(
        moment(this.clock.getCurrentTime()),
        moment(shown.updatedAt).add(1, 'millisecond'),
      )
      .toISOString();
    const record = { ...shown, ...changes, updatedAt };
    this.engine.enqueue({ type: name, record, ...flags } as RecordMutation);
  }

  private getRecord<Name extends CollectionName>(
    name: Name,
    id: string,
  ): RecordTypes[Name] {
    const record = this.find(name, id);
    if (!record) {
      throw new Error(`${name} has no record with id ${id}`);
    }
    return record;
  }

  private getTimestamp(): string {
    return this.clock.getCurrentTime().toISOString();
  }
}
