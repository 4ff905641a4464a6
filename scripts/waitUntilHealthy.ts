import { setTimeout as sleep } from 'node:timers/promises';

/** Covers the server's first compilation. */
const TIMEOUT_MS = 10 * 60_000;
const POLL_INTERVAL_MS = 500;

export async function waitUntilHealthy(
  serverUrl: string,
  healthPath = '/healthz',
): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const response = await fetch(serverUrl + healthPath).catch(() => null);
    if (response?.ok) {
      return;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`${serverUrl} was not healthy within ${TIMEOUT_MS} ms`);
}
