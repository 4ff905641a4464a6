import type { SyncPage } from '../api';
import {
  COLLECTION_NAMES,
  type CollectionName,
  createCollections,
  getCollection,
  isFinished,
  type SyncedRecord,
} from './records';
import type { ScopedStorage } from './ScopedStorage';
import { deserialize, serialize } from './storageFormat';

const CURSOR_KEY = 'cursor';

/** Keeps a write small, and each value far below the 2 MB that Android can read. */
const SHARD_COUNT = 32;

interface Shard {
  collectionName: CollectionName;
  records: SyncedRecord[];
}

function isShard(data: unknown): boolean {
  const { collectionName, records } = data as Shard;
  return (
    COLLECTION_NAMES.includes(collectionName) &&
    records.every(record => record.id && Number.isInteger(record.revision))
  );
}

function getShardKey(collectionName: CollectionName, id: string): string {
  return `${collectionName}/${parseInt(id.slice(-2), 16) % SHARD_COUNT}`;
}

/** The server's records as of `cursor`. Only pulled pages change it. */
export class Replica {
  records = createCollections();
  /** Null until the first pull. */
  cursor: number | null = null;
  private storedCursor: number | null = null;
  private readonly dirtyShards = new Map<string, CollectionName>();

  constructor(private readonly storage: ScopedStorage) {}

  /** Starts empty when any stored value is unreadable, so that the next pull fetches everything. */
  async load(): Promise<void> {
    const values = new Map(await this.storage.readEntries());
    const cursor = deserialize<number>(
      values.get(CURSOR_KEY) ?? null,
      Number.isInteger,
    );
    values.delete(CURSOR_KEY);
    const shards = [...values.values()].flatMap(
      text => deserialize<Shard>(text, isShard) ?? [],
    );
    if (cursor === null || shards.length < values.size) {
      await this.storage.removeItem(CURSOR_KEY);
      await this.storage.clear();
      return;
    }
    for (const { collectionName, records } of shards) {
      const collection = getCollection(this.records, collectionName);
      records.forEach(record => collection.set(record.id, record));
    }
    this.cursor = cursor;
    this.storedCursor = cursor;
  }

  /** Returns the names of the collections that changed. */
  applyPage(page: SyncPage): CollectionName[] {
    // The cursor goes back only after a database restore, and the server then sends every record.
    if (page.cursor < (this.cursor ?? 0)) {
      this.removeWhere(() => true);
    }
    this.cursor = page.cursor;
    return COLLECTION_NAMES.filter(name => {
      const collection = getCollection(this.records, name);
      const newerRecords = page[name].filter(
        record => record.revision > (collection.get(record.id)?.revision ?? -1),
      );
      for (const record of newerRecords) {
        collection.set(record.id, record);
        this.dirtyShards.set(getShardKey(name, record.id), name);
      }
      return newerRecords.length > 0;
    });
  }

  /** Drops tombstones and finished records, except those in `retainedIds`. */
  prune(retainedIds: Set<string>): void {
    this.removeWhere(
      record => isFinished(record) && !retainedIds.has(record.id),
    );
  }

  /** Writes the changed shards, then the cursor, so that the stored cursor never passes a record that is not stored. */
  async save(): Promise<void> {
    for (const [key, collectionName] of this.dirtyShards) {
      const records = [
        ...getCollection(this.records, collectionName).values(),
      ].filter(record => getShardKey(collectionName, record.id) === key);
      await this.storage.setItem(key, serialize({ collectionName, records }));
      this.dirtyShards.delete(key);
    }
    if (this.cursor !== this.storedCursor) {
      await this.storage.setItem(CURSOR_KEY, serialize(this.cursor));
      this.storedCursor = this.cursor;
    }
  }

  private removeWhere(matches: (record: SyncedRecord) => boolean): void {
    for (const name of COLLECTION_NAMES) {
      const collection = getCollection(this.records, name);
      for (const [id, record] of collection) {
        if (matches(record)) {
          collection.delete(id);
          this.dirtyShards.set(getShardKey(name, id), name);
        }
      }
    }
  }
}
