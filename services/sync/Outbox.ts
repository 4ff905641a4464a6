import { array, lazy, number, object, string } from 'yup';
import type { OutboxEntry } from './mutations';
import { COLLECTION_NAMES } from './records';
import type { ScopedStorage } from './ScopedStorage';
import { deserialize, serialize } from './storageFormat';

const SEQUENCE_DIGIT_COUNT = 10;

const recordMutationSchema = object({
  type: string().oneOf(COLLECTION_NAMES).required(),
  record: object({
    id: string().required(),
    updatedAt: string().required(),
    revision: number().required(),
  }).required(),
});

const pantryEventMutationSchema = object({
  event: object({
    pantryItemId: string().required(),
    quantityDelta: number().required(),
  }).required(),
});

const cookMutationSchema = object({
  cookSessionId: string().required(),
  deductions: array(object({ quantity: number().required() })).required(),
});

const entrySchema = object({
  id: string().required(),
  appliedRevision: number().nullable().defined(),
  mutation: lazy(mutation => {
    switch (mutation?.type) {
      case 'pantryEvent':
        return pantryEventMutationSchema;
      case 'cookConfirmation':
      case 'cookUndo':
        return cookMutationSchema;
      default:
        return recordMutationSchema.required();
    }
  }),
}).required();

/**
 * The edits that the replica does not include yet, oldest first. Each has its
 * own storage key. A method changes memory at once and resolves after the write.
 */
export class Outbox {
  private readonly entriesByKey = new Map<string, OutboxEntry>();
  private nextSequence = 0;

  constructor(private readonly storage: ScopedStorage) {}

  /** Returns the number of unreadable entries, which it removes. */
  async load(): Promise<number> {
    let unreadableCount = 0;
    for (const [key, text] of await this.storage.readEntries()) {
      const entry = deserialize<OutboxEntry>(text, data =>
        entrySchema.isValidSync(data, { strict: true }),
      );
      if (entry) {
        this.entriesByKey.set(key, entry);
        this.nextSequence = Number(key) + 1;
      } else {
        unreadableCount += 1;
        await this.storage.removeItem(key);
      }
    }
    return unreadableCount;
  }

  listEntries(): OutboxEntry[] {
    return [...this.entriesByKey.values()];
  }

  listUnsent(): OutboxEntry[] {
    return this.listEntries().filter(entry => entry.appliedRevision === null);
  }

  append(entry: OutboxEntry): Promise<void> {
    const key = String(this.nextSequence).padStart(SEQUENCE_DIGIT_COUNT, '0');
    this.nextSequence += 1;
    return this.store(key, entry);
  }

  async markApplied(id: string, appliedRevision: number): Promise<void> {
    for (const [key, entry] of this.entriesByKey) {
      if (entry.id === id) {
        return this.store(key, { ...entry, appliedRevision });
      }
    }
  }

  async removeWhere(matches: (entry: OutboxEntry) => boolean): Promise<void> {
    const keys = [...this.entriesByKey]
      .filter(([, entry]) => matches(entry))
      .map(([key]) => key);
    keys.forEach(key => this.entriesByKey.delete(key));
    await Promise.all(keys.map(key => this.storage.removeItem(key)));
  }

  private store(key: string, entry: OutboxEntry): Promise<void> {
    this.entriesByKey.set(key, entry);
    return this.storage.setItem(key, serialize(entry));
  }
}
