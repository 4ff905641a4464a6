import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from '@playwright/test';
import { createHousehold } from '../e2e/support/household';
import {
  readSamplePhoto,
  uploadPhotos,
  waitUntilParsed,
} from '../e2e/support/receiptUpload';
import { type ApiClient, createApiClient, hasErrorCode } from '../services/api';
import type { Deployment } from './Deployment';

const EDIT_COUNT = 30;
const EDIT_INTERVAL_MS = 300;
const RETRY_DELAY_MS = 250;
const MAX_ATTEMPTS = 400;
const STARTING_EGG_COUNT = 1000;
/** Puts the second upload inside the fault. */
const SECOND_SCAN_DELAY_MS = 3000;
const TRANSIENT_CODES = [
  'network',
  'timeout',
  'unavailable',
  'internal_error',
] as const;

/** One household's bounded load. Like the app, it repeats a request until a server acknowledges it. */
export class HouseholdLoad {
  retryCount = 0;
  private readonly eggsId = randomUUID();
  private requestCount = 0;
  private confirmedLineCount = 0;

  private constructor(private readonly clients: ApiClient[]) {}

  static async create({ servers }: Deployment): Promise<HouseholdLoad> {
    const { token } = await createHousehold({}, 'Priya', servers[0].url);
    return new HouseholdLoad(
      servers.map(server => createApiClient({ baseUrl: server.url, token })),
    );
  }

  async run() {
    await Promise.all([
      this.scanReceipt('six-items'),
      sleep(SECOND_SCAN_DELAY_MS).then(() => this.scanReceipt('weekly-shop')),
      this.editRecords(),
    ]);
  }

  /** Asserts that each acknowledged write was applied exactly once. */
  async verify() {
    const state = await this.send(api => api.get('/sync'));
    const eggs = state.pantryItems.find(item => item.id === this.eggsId);

    expect(state.pantryItems.filter(item => item.sourceLineId)).toHaveLength(
      this.confirmedLineCount,
    );
    expect(state.shoppingItems).toHaveLength(EDIT_COUNT);
    // Each round of edits uses one egg and cooks another.
    expect(eggs?.quantity).toBe(STARTING_EGG_COUNT - 2 * EDIT_COUNT);
  }

  private async scanReceipt(sampleName: string) {
    const path = { id: randomUUID() };
    const photo = await readSamplePhoto(sampleName);
    await this.send(api => uploadPhotos(api, path.id, [photo]));
    const { lines } = await waitUntilParsed(() =>
      this.send(api => api.get('/receipts/{id}', { path })),
    );
    expect(lines).not.toHaveLength(0);
    this.confirmedLineCount += lines.filter(line => line.isFood).length;
    await this.send(api =>
      api.post('/receipts/{id}/confirm', { path, body: { lines } }),
    );
  }

  private async editRecords() {
    const now = new Date().toISOString();
    await this.send(api =>
      api.put('/records/pantry_item/{id}', {
        path: { id: this.eggsId },
        body: {
          name: 'Eggs',
          quantity: STARTING_EGG_COUNT,
          unit: 'pcs',
          location: 'fridge',
          expiryDate: '2099-01-01',
          updatedAt: now,
        },
      }),
    );
    for (let editIndex = 0; editIndex < EDIT_COUNT; editIndex++) {
      await this.sendEditRound(now);
      await sleep(EDIT_INTERVAL_MS);
    }
  }

  private async sendEditRound(now: string) {
    const path = { id: randomUUID() };
    const pantryItemId = this.eggsId;
    await this.send(api =>
      api.put('/records/shopping_item/{id}', {
        path,
        body: { name: 'Tea', checked: false, source: 'manual', updatedAt: now },
      }),
    );
    await this.send(api =>
      api.put('/records/pantry_event/{id}', {
        path,
        body: { pantryItemId, kind: 'used', quantityDelta: -1, at: now },
      }),
    );
    await this.send(api =>
      api.put('/records/cook_session/{id}', {
        path,
        body: {
          recipeId: 'cheese-omelette',
          servings: 1,
          state: 'cooking',
          startedAt: now,
          updatedAt: now,
        },
      }),
    );
    await this.send(api =>
      api.post('/cook-sessions/{id}/confirm', {
        path,
        body: { deductions: [{ pantryItemId, quantity: 1, unit: 'pcs' }] },
      }),
    );
  }

  /** Alternates between the servers, as a load balancer would. */
  private async send<Result>(
    request: (api: ApiClient) => Promise<Result>,
  ): Promise<Result> {
    for (let attempt = 1; ; attempt++) {
      try {
        return await request(
          this.clients[this.requestCount++ % this.clients.length],
        );
      } catch (error) {
        if (
          attempt === MAX_ATTEMPTS ||
          !TRANSIENT_CODES.some(code => hasErrorCode(error, code))
        ) {
          throw error;
        }
        this.retryCount++;
        await sleep(RETRY_DELAY_MS);
      }
    }
  }
}
