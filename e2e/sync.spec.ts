import { expect, test } from '@playwright/test';
import { createApiClient } from '../services/api';
import { isFinished } from '../services/sync';
import { COLLECTION_NAMES, type SyncedRecord } from '../services/sync/records';
import {
  addMember,
  createHousehold,
  TEST_PASSWORD,
  type TestMember,
} from './support/household';
import { SimulatedDevice } from './syncSimulation/SimulatedDevice';
import { generateSteps, Simulation } from './syncSimulation/Simulation';

const SEEDS = [1, 2, 3, 4, 5];
const STEP_COUNT = 400;
const HOUR_MS = 3_600_000;

async function startDevice(
  { user, household }: TestMember,
  clockSkewMs: number,
) {
  const baseUrl = new URL('/api', process.env.E2E_PREVIEW_URL).href;
  const { token } = await createApiClient({ baseUrl }).post('/auth/login', {
    body: { email: user.email, password: TEST_PASSWORD },
  });
  const device = new SimulatedDevice({
    baseUrl,
    token,
    householdId: household.id,
    clockSkewMs,
  });
  await device.restart();
  return device;
}

function indexLiveRecords(records: SyncedRecord[]) {
  return Object.fromEntries(
    records
      .filter(record => !isFinished(record))
      .map(record => [record.id, record]),
  );
}

for (const seed of SEEDS) {
  test(`three devices converge through faults (seed ${seed})`, async () => {
    const owner = await createHousehold();
    const devices = [
      await startDevice(owner, 0),
      await startDevice(owner, 3 * HOUR_MS),
      await startDevice(await addMember(owner), -26 * HOUR_MS),
    ];
    const simulation = new Simulation(devices);

    for (const step of generateSteps(seed, STEP_COUNT)) {
      await simulation.runStep(step);
    }
    // The first round empties every outbox, and the second spreads the result.
    for (const device of [...devices, ...devices]) {
      device.isOnline = true;
      await device.synchronize();
    }

    const page = await owner.api.get('/sync');
    const serverRecords = indexLiveRecords(
      COLLECTION_NAMES.flatMap<SyncedRecord>(name => page[name]),
    );
    for (const { engine } of devices) {
      const { records, unsentCount } = engine.snapshot.get();
      const shownRecords = COLLECTION_NAMES.flatMap<SyncedRecord>(name => [
        ...records[name].values(),
      ]);
      expect(indexLiveRecords(shownRecords), 'convergence').toEqual(
        serverRecords,
      );
      expect([unsentCount, engine.failures.get()], 'outbox').toEqual([0, []]);
    }
    for (const id of simulation.addedIds) {
      expect(id in serverRecords, 'no lost add and no resurrected delete').toBe(
        !simulation.deletedIds.has(id),
      );
    }
    for (const { id, quantity } of page.pantryItems) {
      expect(quantity, 'each event applied once').toBe(
        simulation.expectedQuantities.get(id),
      );
    }
  });
}
