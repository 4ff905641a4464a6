import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { expect } from '@playwright/test';
import { createHousehold, TEST_PASSWORD } from '../e2e/support/household';
import {
  readSamplePhoto,
  uploadPhotos,
  waitUntilParsed,
} from '../e2e/support/receiptUpload';
import { type ApiClient, createApiClient } from '../services/api';
import {
  createDatabase,
  createDatabaseName,
  dropDatabase,
  getDatabaseUrl,
} from '../scripts/database';
import { test } from './fixtures';

const MEGABYTE = 1024 * 1024;
const AFTER_RESTORE_SCRIPT = path.resolve(
  __dirname,
  '../server/ops/after_restore.sql',
);

async function addSampleReceipt(api: ApiClient) {
  const request = { path: { id: randomUUID() } };
  await uploadPhotos(api, request.path.id, [
    await readSamplePhoto('six-items'),
  ]);
  const { lines } = await waitUntilParsed(() =>
    api.get('/receipts/{id}', request),
  );
  return api.post('/receipts/{id}/confirm', { ...request, body: { lines } });
}

test('refuses oversized uploads with bounded memory', async ({
  deployment,
}) => {
  const [server] = deployment.servers;
  const { api } = await createHousehold({}, 'Priya', server.url);
  const oversizedPhotos = Array(3).fill(Buffer.alloc(11 * MEGABYTE));
  const memoryBeforeMb = server.getPeakMemoryMb();

  await Promise.all(
    Array.from({ length: 20 }, () =>
      expect(
        uploadPhotos(api, randomUUID(), oversizedPhotos),
      ).rejects.toMatchObject({ code: 'payload_too_large' }),
    ),
  );

  // The 20 bodies add up to 660 MB.
  expect(server.getPeakMemoryMb() - memoryBeforeMb).toBeLessThan(150);
});

test('logs hold no token, password, reset code or receipt text', async ({
  deployment,
}) => {
  const { api, token, user } = await createHousehold(
    {},
    'Priya',
    deployment.servers[0].url,
  );
  const { lines } = await addSampleReceipt(api);
  await api.post('/auth/password-reset', { body: { email: user.email } });
  await expect.poll(() => deployment.receivedMails).toHaveLength(1);
  const resetCode = deployment.receivedMails[0].match(/^[A-Z2-9]{8}$/m)?.[0];
  await deployment.s3.stop();
  await expect(
    uploadPhotos(api, randomUUID(), [await readSamplePhoto('six-items')]),
  ).rejects.toThrow();

  const getLogs = () =>
    deployment.servers
      .map(server => server.output)
      .join('')
      .toLowerCase();

  await expect.poll(getLogs).toContain('request failed');
  expect(resetCode).toBeDefined();
  for (const secret of [
    token,
    TEST_PASSWORD,
    user.email,
    String(resetCode),
    ...lines.map(line => line.name),
  ]) {
    expect(getLogs()).not.toContain(secret.toLowerCase());
  }
});

test('a restored backup reaches a device whose cursor is newer', async ({
  deployment,
}) => {
  const { api, token } = await createHousehold(
    {},
    'Priya',
    deployment.servers[0].url,
  );
  const receipt = await addSampleReceipt(api);
  const dumpPath = path.join(deployment.directory, 'larderly.dump');
  execFileSync('pg_dump', [
    '--format=custom',
    `--file=${dumpPath}`,
    getDatabaseUrl(deployment.databaseName),
  ]);
  await api.post('/receipts/{id}/undo', { path: { id: receipt.id } });
  const { cursor } = await api.get('/sync');

  const restoredName = createDatabaseName('restored');
  await createDatabase(restoredName);
  try {
    execFileSync('pg_restore', [
      `--dbname=${getDatabaseUrl(restoredName)}`,
      dumpPath,
    ]);
    execFileSync('psql', [
      `--file=${AFTER_RESTORE_SCRIPT}`,
      getDatabaseUrl(restoredName),
    ]);
    const server = await deployment.addServer(restoredName);
    const restoredApi = createApiClient({ baseUrl: server.url, token });

    const { pantryItems } = await restoredApi.get('/sync', {
      query: { since: cursor },
    });
    const photo = await restoredApi.get('/receipts/{id}/images/{index}', {
      path: { id: receipt.id, index: 0 },
      responseType: 'arraybuffer',
    });

    expect(
      pantryItems.filter(
        item => item.state === 'active' && item.revision > cursor,
      ),
    ).toHaveLength(6);
    expect(Buffer.from(photo).equals(await readSamplePhoto('six-items'))).toBe(
      true,
    );
    await server.stop();
  } finally {
    await dropDatabase(restoredName);
  }
});
