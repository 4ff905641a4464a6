import type { QueryClient } from '@tanstack/react-query';
import type { ApiClient, Household } from '../api';
import { CookProgressStore } from '../cooking/CookProgressStore';
import type { Device } from '../device';
import {
  type Condition,
  isInProgress,
  readUploads,
  ReceiptUploadQueue,
  RecordEditor,
  ScopedStorage,
  SyncEngine,
  TaskScheduler,
} from '../sync';
import { createQueryClient, invalidateDerivedQueries } from './queryClient';

const POLL_INTERVAL_MS = 3_000;
const PARSE_POLL_INTERVAL_MS = 250;

export interface HouseholdServicesOptions {
  api: ApiClient;
  device: Device;
  foreground: Condition;
  householdId: string;
  storagePrefix: string;
  onHouseholdPulled: (household: Household) => Promise<void>;
}

/** The device's data for one user in one household, and the schedulers that exchange it with the server. */
export class HouseholdServices {
  readonly engine: SyncEngine;
  readonly editor: RecordEditor;
  readonly uploadQueue: ReceiptUploadQueue;
  readonly cookProgress: CookProgressStore;
  readonly syncScheduler: TaskScheduler;
  readonly uploadScheduler: TaskScheduler;
  readonly queryClient: QueryClient;
  private readonly storages: HouseholdStorages;
  private pollerCount = 0;

  /** Reads the stored data. No request is sent before `start`. */
  static async load(
    options: HouseholdServicesOptions,
  ): Promise<HouseholdServices> {
    const storages = createStorages(options);
    const queryClient = await createQueryClient(storages.queries);
    const services = new HouseholdServices(options, storages, queryClient);
    await Promise.all([
      services.engine.load(),
      services.uploadQueue.load(),
      services.cookProgress.load(),
    ]);
    return services;
  }

  private constructor(
    options: HouseholdServicesOptions,
    storages: HouseholdStorages,
    queryClient: QueryClient,
  ) {
    const { api, device, foreground } = options;
    const online: Condition = {
      isMet: device.connectivity.isOnline,
      subscribe: device.connectivity.subscribe,
    };
    this.storages = storages;
    this.queryClient = queryClient;
    this.cookProgress = new CookProgressStore(storages.cooks);
    this.engine = new SyncEngine({
      api,
      replicaStorage: storages.replica,
      outboxStorage: storages.outbox,
      onHouseholdPulled: options.onHouseholdPulled,
      onRecordsPulled: collectionNames => {
        if (collectionNames.some(name => name !== 'shoppingItems')) {
          invalidateDerivedQueries(queryClient);
        }
      },
      onEnqueued: () => this.syncScheduler.requestRun(),
    });
    this.editor = new RecordEditor(
      this.engine,
      device.clock,
      options.householdId,
    );
    this.syncScheduler = new TaskScheduler({
      task: () => this.engine.synchronize(),
      getIntervalMs: () => (this.pollerCount > 0 ? POLL_INTERVAL_MS : null),
      online,
      foreground,
    });
    this.uploadQueue = new ReceiptUploadQueue({
      api,
      storage: storages.uploads,
      fileStore: device.fileStore,
      onEnqueued: () => this.uploadScheduler.requestRun(),
    });
    this.uploadScheduler = new TaskScheduler({
      task: () => this.uploadQueue.advanceUploads(),
      getIntervalMs: () =>
        this.uploadQueue.uploads.get().some(isInProgress)
          ? PARSE_POLL_INTERVAL_MS
          : null,
      online,
      foreground,
    });
  }

  start(): void {
    this.syncScheduler.start();
    this.uploadScheduler.start();
  }

  /** Polls until the returned function is called. */
  startPolling(): () => void {
    this.pollerCount += 1;
    this.syncScheduler.requestRun();
    return () => {
      this.pollerCount -= 1;
    };
  }

  /** Stops the schedulers and all writes. The stored data stays. */
  async close(): Promise<void> {
    this.syncScheduler.stop();
    this.uploadScheduler.stop();
    await Promise.all(
      Object.values(this.storages).map(storage => storage.close()),
    );
  }
}

type HouseholdStorages = ReturnType<typeof createStorages>;

function createStorages({
  device,
  storagePrefix,
}: Pick<HouseholdServicesOptions, 'device' | 'storagePrefix'>) {
  const createStorage = (name: string) =>
    new ScopedStorage(device.keyValueStore, `${storagePrefix}${name}/`);
  return {
    replica: createStorage('replica'),
    outbox: createStorage('outbox'),
    uploads: createStorage('uploads'),
    cooks: createStorage('cooks'),
    queries: createStorage('queries'),
  };
}

/** Deletes a household's cache, outbox and queued photos. Close its services first. */
export async function eraseHouseholdData(
  device: Device,
  storagePrefix: string,
): Promise<void> {
  const storages = createStorages({ device, storagePrefix });
  const uploads = await readUploads(storages.uploads);
  const photoIds = uploads.flatMap(upload => upload.photoIds);
  await Promise.all(photoIds.map(id => device.fileStore.deletePhoto(id)));
  await new ScopedStorage(device.keyValueStore, storagePrefix).clear();
}
