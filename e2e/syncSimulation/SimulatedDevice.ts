import { setImmediate } from 'node:timers/promises';
import axios, { type AxiosAdapter, AxiosError } from 'axios';
import { createApiClient, isTransientError } from '../../services/api';
import type { KeyValueStore } from '../../services/device/storage';
import { RecordEditor, ScopedStorage, SyncEngine } from '../../services/sync';

export type NetworkOutcome = 'delivered' | 'request_lost' | 'response_lost';

class PowerLoss extends Error {}

interface SimulatedDeviceOptions {
  baseUrl: string;
  token: string;
  householdId: string;
  clockSkewMs: number;
}

/** The app's sync engine on a phone with a skewed clock, a lossy network and storage that can lose power. */
export class SimulatedDevice {
  engine!: SyncEngine;
  editor!: RecordEditor;
  isOnline = true;
  private readonly storedValues = new Map<string, string>();
  private outcomes: NetworkOutcome[] = [];
  private remainingWriteCount = Infinity;

  constructor(private readonly options: SimulatedDeviceOptions) {}

  /** Discards everything in memory and loads what was stored. */
  async restart(): Promise<void> {
    const { baseUrl, token, householdId, clockSkewMs } = this.options;
    await setImmediate();
    this.remainingWriteCount = Infinity;
    this.engine = new SyncEngine({
      api: createApiClient({
        baseUrl,
        token,
        householdId,
        adapter: this.adapter,
      }),
      replicaStorage: new ScopedStorage(this.store, 'replica/'),
      outboxStorage: new ScopedStorage(this.store, 'outbox/'),
    });
    const clock = { getCurrentTime: () => new Date(Date.now() + clockSkewMs) };
    this.editor = new RecordEditor(this.engine, clock, householdId);
    await this.engine.load();
  }

  /** `outcomes` decide the fate of the first requests; later ones are delivered. */
  async synchronize(outcomes: NetworkOutcome[] = []): Promise<void> {
    this.outcomes = [...outcomes];
    try {
      await this.engine.synchronize();
    } catch (error) {
      if (!isTransientError(error) && !(error instanceof PowerLoss)) {
        throw error;
      }
    }
  }

  /** Loses power after `writeCount` storage writes of one synchronisation, then restarts. */
  async crashWhileSynchronizing(writeCount: number): Promise<void> {
    await setImmediate();
    this.remainingWriteCount = writeCount;
    await this.synchronize();
    await this.restart();
  }

  private readonly adapter: AxiosAdapter = async config => {
    const outcome = this.isOnline ? this.outcomes.shift() : 'request_lost';
    if (outcome === 'request_lost') {
      throw new AxiosError('The request was lost', 'ERR_NETWORK', config);
    }
    const response = await axios.getAdapter('http')(config);
    if (outcome === 'response_lost') {
      throw new AxiosError('The response was lost', 'ETIMEDOUT', config);
    }
    return response;
  };

  private readonly store: KeyValueStore = {
    getItem: async key => this.storedValues.get(key) ?? null,
    getAllKeys: async () => [...this.storedValues.keys()],
    setItem: async (key, value) =>
      this.write(() => this.storedValues.set(key, value)),
    removeItem: async key => this.write(() => this.storedValues.delete(key)),
  };

  private write(operation: () => void): void {
    if (this.remainingWriteCount === 0) {
      throw new PowerLoss();
    }
    this.remainingWriteCount -= 1;
    operation();
  }
}
