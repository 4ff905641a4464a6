import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from '@playwright/test';
import { queryDatabase } from '../scripts/database';
import type { Deployment } from './Deployment';
import { test } from './fixtures';
import { HouseholdLoad } from './HouseholdLoad';

const HOUSEHOLD_COUNT = 6;
const MAX_RECOVERY_MS = 120_000;
const OUTAGE_MS = 8_000;

async function countParsingReceipts({
  databaseName,
}: Deployment): Promise<number> {
  return (
    await queryDatabase(
      databaseName,
      "SELECT id FROM receipts WHERE status = 'parsing'",
    )
  ).length;
}

/** Runs the load, and calls injectFault while both processes parse. injectFault resolves on recovery. */
async function verifyRecovery(
  deployment: Deployment,
  injectFault: () => Promise<void>,
) {
  const loads = await Promise.all(
    Array.from({ length: HOUSEHOLD_COUNT }, () =>
      HouseholdLoad.create(deployment),
    ),
  );
  async function waitAndInjectFault(): Promise<number> {
    await expect
      .poll(() => countParsingReceipts(deployment), { intervals: [10] })
      .toBe(deployment.servers.length);
    await injectFault();
    return Date.now();
  }

  const [recoveredAt] = await Promise.all([
    waitAndInjectFault(),
    ...loads.map(load => load.run()),
  ]);

  const recoveryMs = Date.now() - recoveredAt;
  const retryCount = loads.reduce((sum, load) => sum + load.retryCount, 0);
  console.log(
    `${retryCount} requests were retried; the load finished ${recoveryMs} ms after recovery`,
  );
  expect(recoveryMs).toBeLessThan(MAX_RECOVERY_MS);
  await Promise.all(loads.map(load => load.verify()));
}

test('recovers when a process is killed mid-parse', async ({ deployment }) => {
  await verifyRecovery(deployment, async () => {
    await deployment.servers[0].stop('SIGKILL');
    await deployment.servers[0].start();
  });
});

test('finishes its work and exits cleanly on SIGTERM', async ({
  deployment,
}) => {
  await verifyRecovery(deployment, async () => {
    expect(await deployment.servers[0].stop('SIGTERM')).toBe(0);
    await deployment.servers[0].start();
  });
});

test('recovers when the database connections are cut', async ({
  deployment,
}) => {
  await verifyRecovery(deployment, async () => {
    for (
      const deadline = Date.now() + OUTAGE_MS;
      Date.now() < deadline;
      await sleep(100)
    ) {
      await queryDatabase(
        'postgres',
        'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1',
        [deployment.databaseName],
      );
    }
  });
});

test('recovers when S3 stops', async ({ deployment }) => {
  await verifyRecovery(deployment, async () => {
    await deployment.s3.stop('SIGKILL');
    await sleep(OUTAGE_MS);
    await deployment.s3.start();
  });
});
