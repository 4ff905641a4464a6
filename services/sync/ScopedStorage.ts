import { SerialQueue } from '../../utils/SerialQueue';
import type { KeyValueStore } from '../device/storage';

/** The keys of a store that start with one prefix. Operations run in the order of the calls. */
export class ScopedStorage implements KeyValueStore {
  private readonly queue = new SerialQueue();
  private isClosed = false;

  constructor(
    private readonly store: KeyValueStore,
    private readonly prefix: string,
  ) {}

  getItem(key: string): Promise<string | null> {
    return this.queue.run(() => this.store.getItem(this.prefix + key));
  }

  setItem(key: string, value: string): Promise<void> {
    return this.write(() => this.store.setItem(this.prefix + key, value));
  }

  removeItem(key: string): Promise<void> {
    return this.write(() => this.store.removeItem(this.prefix + key));
  }

  async getAllKeys(): Promise<string[]> {
    const keys = await this.queue.run(() => this.store.getAllKeys());
    return keys
      .filter(key => key.startsWith(this.prefix))
      .map(key => key.slice(this.prefix.length));
  }

  /** Returns the keys and values, ordered by key. */
  async readEntries(): Promise<[key: string, value: string][]> {
    const keys = (await this.getAllKeys()).sort();
    const values = await Promise.all(
      keys.map(key => this.store.getItem(this.prefix + key)),
    );
    return keys.map((key, index) => [key, values[index] ?? '']);
  }

  async clear(): Promise<void> {
    const keys = await this.getAllKeys();
    await Promise.all(keys.map(key => this.removeItem(key)));
  }

  /** Finishes the queued writes and ignores later ones, so that a late response cannot restore erased data. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.queue.run(async () => undefined);
  }

  private async write(operation: () => Promise<void>): Promise<void> {
    if (!this.isClosed) {
      await this.queue.run(operation);
    }
  }
}
