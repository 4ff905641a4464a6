import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import { Client, escapeIdentifier } from 'pg';
import { build, preview } from 'vite';
import { getServerUrl } from '../../scripts/addresses.mts';
import { startGoProcess } from '../../scripts/goProcess';
import { waitUntilHealthy } from '../../scripts/waitUntilHealthy';

const DEFAULT_DATABASE_URL =
  'postgres://postgres@127.0.0.1:5432/larderly?sslmode=disable';
const VITE_CONFIG_PATH = path.resolve(
  __dirname,
  '../../dev/preview/vite.config.mts',
);

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function dropDatabase(databaseName: string) {
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect();
  await client.query(
    `DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`,
  );
  await client.end();
}

async function startPreview(outDir: string) {
  const config = {
    configFile: VITE_CONFIG_PATH,
    logLevel: 'error',
    build: { outDir },
  } as const;
  await build(config);
  return preview({ ...config, preview: { port: await getPort() } });
}

/** Starts the dev server on a new database, and a build of the preview, unless E2E_PREVIEW_URL names a running preview. */
export default async function setUpServers() {
  if (process.env.E2E_PREVIEW_URL) {
    return;
  }
  const databaseName = `larderly_e2e_${randomUUID().slice(0, 8)}`;
  const directory = await mkdtemp(path.join(tmpdir(), 'larderly-e2e-'));
  // The preview's proxy reads PORT too.
  process.env.PORT = String(await getPort());
  const server = startGoProcess(['run', './dev'], {
    DATABASE_URL: getDatabaseUrl(databaseName),
    DEV_DATA_DIRECTORY: path.join(directory, 'data'),
  });

  async function cleanUp() {
    await server.stop();
    await dropDatabase(databaseName);
    await rm(directory, { recursive: true });
  }

  try {
    const previewServer = await startPreview(path.join(directory, 'preview'));
    await Promise.race([
      waitUntilHealthy(getServerUrl()),
      server.exited.then(exitCode => {
        throw new Error(`the dev server exited with code ${exitCode}`);
      }),
    ]);
    process.env.E2E_PREVIEW_URL = previewServer.resolvedUrls?.local[0];
    return async () => {
      await previewServer.close();
      await cleanUp();
    };
  } catch (error) {
    await cleanUp();
    throw error;
  }
}
