import { v4 as createUuid } from 'uuid';
import { Observable } from '../../utils/Observable';
import {
  type ApiClient,
  type ApiError,
  hasErrorCode,
  type Household,
  isRejection,
  type SyncPage,
} from '../api';
import {
  isCausedBy,
  listRecordIds,
  type Mutation,
  type OutboxEntry,
  sendEntry,
} from './mutations';
import { Outbox } from './Outbox';
import { overlayOutbox, shareUnchanged } from './overlay';
import {
  type CollectionName,
  type Collections,
  createCollections,
} from './records';
import { Replica } from './Replica';
import type { ScopedStorage } from './ScopedStorage';

const STALLED_ATTEMPT_COUNT = 5;

/** An edit that was lost, or may be, and that the user must hear about. */
export type SyncFailure =
  | { reason: 'rejected'; mutation: Mutation; error: ApiError }
  | { reason: 'stalled'; mutation: Mutation; entryId: string }
  | { reason: 'not_stored' | 'unreadable' };

export interface SyncSnapshot {
  /** The server's records with the pending edits applied. Never mutate them. */
  records: Collections;
  unsentCount: number;
  hasUnsentCookConfirmation: boolean;
  /** False until this device has pulled the household's records once. */
  isLoaded: boolean;
}

export interface SyncEngineOptions {
  api: ApiClient;
  replicaStorage: ScopedStorage;
  outboxStorage: ScopedStorage;
  /** Stores the household. The engine awaits it before the cursor moves past the change. */
  onHouseholdPulled?: (household: Household) => Promise<void>;
  onRecordsPulled?: (collectionNames: CollectionName[]) => void;
  onEnqueued?: () => void;
}

/** Keeps one household's replica and outbox in step with the server. It has no timers; see TaskScheduler. */
export class SyncEngine {
  readonly snapshot = new Observable<SyncSnapshot>({
    records: createCollections(),
    unsentCount: 0,
    hasUnsentCookConfirmation: false,
    isLoaded: false,
  });
  readonly failures = new Observable<SyncFailure[]>([]);
  private readonly replica: Replica;
  private readonly outbox: Outbox;
  /** The `internal_error` responses to the first unsent entry. */
  private serverErrorCount = 0;

  constructor(private readonly options: SyncEngineOptions) {
    this.replica = new Replica(options.replicaStorage);
    this.outbox = new Outbox(options.outboxStorage);
  }

  async load(): Promise<void> {
    const [unreadableCount] = await Promise.all([
      this.outbox.load(),
      this.replica.load(),
    ]);
    if (unreadableCount > 0) {
      this.reportFailure({ reason: 'unreadable' });
    }
    const editedIds = this.outbox
      .listEntries()
      .flatMap(entry => listRecordIds(entry.mutation));
    this.replica.prune(new Set(editedIds));
    this.publishSnapshot();
  }

  /** Shows the mutation at once, queues it for the server and returns its id. */
  enqueue(mutation: Mutation): string {
    const id = createUuid();
    this.outbox
      .append({ id, mutation, appliedRevision: null })
      .catch(() => this.reportFailure({ reason: 'not_stored' }));
    this.publishSnapshot();
    this.options.onEnqueued?.();
    return id;
  }

  /** Removes a stalled entry, so that the entries behind it can be sent. */
  async discardEntry(entryId: string): Promise<void> {
    await this.outbox.removeWhere(({ id }) => id === entryId);
    this.clearStall();
    this.publishSnapshot();
  }

  /** Sends the outbox, then pulls. Rejects when it must be retried. Calls must not overlap. */
  async synchronize(): Promise<void> {
    // The first pull lists no events, so it could not show which entries it already includes.
    if (this.replica.cursor === null) {
      await this.pull();
      if (this.outbox.listUnsent().length === 0) {
        return;
      }
    }
    try {
      await this.push();
    } finally {
      await this.pull();
    }
  }

  private async push(): Promise<void> {
    for (const entry of this.outbox.listUnsent()) {
      try {
        const revision = await sendEntry(this.options.api, entry);
        await this.outbox.markApplied(entry.id, revision);
      } catch (error) {
        if (hasErrorCode(error, 'internal_error')) {
          this.countServerError(entry);
        }
        if (!isRejection(error)) {
          throw error;
        }
        const { id, mutation } = entry;
        await this.outbox.removeWhere(candidate => candidate.id === id);
        this.reportFailure({ reason: 'rejected', mutation, error });
      }
      this.clearStall();
      this.publishSnapshot();
    }
  }

  /** The entry is never dropped here, because the server's fault may be temporary. A dismissed report is repeated. */
  private countServerError({ id, mutation }: OutboxEntry): void {
    this.serverErrorCount += 1;
    if (this.serverErrorCount >= STALLED_ATTEMPT_COUNT) {
      this.clearStall();
      this.reportFailure({ reason: 'stalled', mutation, entryId: id });
    }
  }

  private clearStall(): void {
    this.serverErrorCount = 0;
    const failures = this.failures.get();
    const others = failures.filter(({ reason }) => reason !== 'stalled');
    if (others.length < failures.length) {
      this.failures.set(others);
    }
  }

  private async pull(): Promise<void> {
    const pages = await this.fetchPages();
    for (const page of pages) {
      if (page.household) {
        await this.options.onHouseholdPulled?.(page.household);
      }
    }
    await this.markEntriesApplied(pages);

    // The pages apply in one step, because an event and its item can be on different pages.
    const previousCursor = this.replica.cursor;
    const changedNames = pages.flatMap(page => this.replica.applyPage(page));
    if (this.replica.cursor !== previousCursor) {
      this.publishSnapshot();
      this.options.onRecordsPulled?.(changedNames);
    }

    await this.replica.save();
    const entryCount = this.outbox.listEntries().length;
    await this.outbox.removeWhere(
      ({ appliedRevision }) =>
        appliedRevision !== null &&
        appliedRevision <= (this.replica.cursor ?? 0),
    );
    if (this.outbox.listEntries().length !== entryCount) {
      this.publishSnapshot();
    }
  }

  private async fetchPages(): Promise<SyncPage[]> {
    const pages: SyncPage[] = [];
    let page: SyncPage | undefined;
    do {
      const since = page?.cursor ?? this.replica.cursor ?? undefined;
      page = await this.options.api.get('/sync', { query: { since } });
      pages.push(page);
    } while (page.hasMore);
    return pages;
  }

  /**
   * Gives each entry the revision of its first event, so that its quantity change is not shown
   * twice. Its response may have been lost, or may hold a later revision than the item's.
   */
  private async markEntriesApplied(pages: SyncPage[]): Promise<void> {
    const events = pages.flatMap(page => page.pantryEvents);
    for (const entry of this.outbox.listEntries()) {
      const event = events.find(candidate => isCausedBy(candidate, entry));
      if (event && event.revision !== entry.appliedRevision) {
        await this.outbox.markApplied(entry.id, event.revision);
      }
    }
  }

  private publishSnapshot(): void {
    const records = overlayOutbox(
      this.replica.records,
      this.outbox.listEntries(),
    );
    const unsentEntries = this.outbox.listUnsent();
    this.snapshot.set({
      records: shareUnchanged(this.snapshot.get().records, records),
      unsentCount: unsentEntries.length,
      hasUnsentCookConfirmation: unsentEntries.some(
        ({ mutation }) => mutation.type === 'cookConfirmation',
      ),
      isLoaded: this.replica.cursor !== null,
    });
  }

  private reportFailure(failure: SyncFailure): void {
    this.failures.set([...this.failures.get(), failure]);
  }
}
