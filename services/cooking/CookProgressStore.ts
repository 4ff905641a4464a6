import { array, number, object } from 'yup';
import { Observable } from '../../utils/Observable';
import { deserialize, type ScopedStorage, serialize } from '../sync';
import type { CookTimer } from './timer';

/** The part of an unfinished cook session that stays on this device. */
export interface CookProgress {
  stepIndex: number;
  /** At most one for each step. */
  timers: CookTimer[];
  /** The amounts that the user entered in Deduct Review, as typed, by pantry item id. */
  typedAmounts: Record<string, string>;
  leftoverPortionCount: number;
}

const INITIAL_PROGRESS: CookProgress = {
  stepIndex: 0,
  timers: [],
  typedAmounts: {},
  leftoverPortionCount: 0,
};

const progressSchema = object({
  stepIndex: number().integer().min(0).required(),
  timers: array(object()).required(),
  typedAmounts: object().required(),
  leftoverPortionCount: number().required(),
}).required();

/** Keeps each cook session's progress across navigation and restarts. */
export class CookProgressStore {
  readonly progressById = new Observable<Record<string, CookProgress>>({});

  constructor(private readonly storage: ScopedStorage) {}

  async load(): Promise<void> {
    const isProgress = (data: unknown) =>
      progressSchema.isValidSync(data, { strict: true });
    const entries = (await this.storage.readEntries()).map(([id, text]) => [
      id,
      deserialize<CookProgress>(text, isProgress) ?? INITIAL_PROGRESS,
    ]);
    this.progressById.set(Object.fromEntries(entries));
  }

  get(cookSessionId: string): CookProgress {
    return this.progressById.get()[cookSessionId] ?? INITIAL_PROGRESS;
  }

  /** Takes effect at once. The promise settles when the change is stored. */
  update(cookSessionId: string, changes: Partial<CookProgress>): Promise<void> {
    const progress = { ...this.get(cookSessionId), ...changes };
    this.progressById.set({
      ...this.progressById.get(),
      [cookSessionId]: progress,
    });
    return this.storage.setItem(cookSessionId, serialize(progress));
  }

  remove(cookSessionId: string): Promise<void> {
    const remaining = { ...this.progressById.get() };
    delete remaining[cookSessionId];
    this.progressById.set(remaining);
    return this.storage.removeItem(cookSessionId);
  }
}
