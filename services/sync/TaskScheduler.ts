import { Observable } from '../../utils/Observable';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

/** A boolean that changes over time. */
export interface Condition {
  isMet(): boolean;
  subscribe(listener: () => void): () => void;
}

export interface TaskSchedulerOptions {
  task: () => Promise<void>;
  /** Returns the delay after a successful run, or null to wait for the next request. */
  getIntervalMs: () => number | null;
  online: Condition;
  foreground: Condition;
}

/**
 * Runs a network task on request, on reconnect, on return to the foreground and
 * at an interval, never twice at once. A failed run is retried with exponential backoff.
 */
export class TaskScheduler {
  /** The error of the last run, or null if it succeeded. */
  readonly error = new Observable<unknown>(null);
  private isStarted = false;
  private currentRun: Promise<void> | null = null;
  private isRunRequested = false;
  private failureCount = 0;
  private timer?: ReturnType<typeof setTimeout>;
  private unsubscribers: (() => void)[] = [];

  constructor(private readonly options: TaskSchedulerOptions) {}

  start(): void {
    const { online, foreground } = this.options;
    this.isStarted = true;
    this.unsubscribers = [online, foreground].map(condition =>
      condition.subscribe(() => this.runInForeground()),
    );
    this.requestRun();
  }

  stop(): void {
    this.isStarted = false;
    clearTimeout(this.timer);
    this.unsubscribers.forEach(unsubscribe => unsubscribe());
  }

  /** Resolves after a run that began after this call, or at once when offline. It never rejects. */
  requestRun(): Promise<void> {
    this.isRunRequested = true;
    this.currentRun ??= this.runWhileRequested();
    return this.currentRun;
  }

  private runInForeground(): void {
    if (this.options.foreground.isMet()) {
      this.requestRun();
    }
  }

  private async runWhileRequested(): Promise<void> {
    clearTimeout(this.timer);
    // Lets the requests of one tick share a run.
    await Promise.resolve();
    while (this.isRunRequested && this.canRun()) {
      this.isRunRequested = false;
      await this.runTask();
    }
    this.currentRun = null;

    const delayMs = this.computeDelayMs();
    if (delayMs !== null && this.canRun()) {
      this.timer = setTimeout(() => this.runOnTimer(), delayMs);
    }
  }

  private runOnTimer(): void {
    if (this.computeDelayMs() !== null) {
      this.runInForeground();
    }
  }

  private async runTask(): Promise<void> {
    try {
      await this.options.task();
      this.failureCount = 0;
      this.error.set(null);
    } catch (error) {
      this.failureCount += 1;
      this.error.set(error);
    }
  }

  private canRun(): boolean {
    return this.isStarted && this.options.online.isMet();
  }

  private computeDelayMs(): number | null {
    if (this.failureCount === 0) {
      return this.options.getIntervalMs();
    }
    const backoffMs = FIRST_RETRY_DELAY_MS * 2 ** (this.failureCount - 1);
    return Math.min(backoffMs, MAX_RETRY_DELAY_MS);
  }
}
