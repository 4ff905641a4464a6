import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import { build, preview } from 'vite';
import { getServerUrl } from '../../scripts/addresses.mts';
import {
  createDatabaseName,
  dropDatabase,
  getDatabaseUrl,
} from '../../scripts/database';
import { startGoProcess } from '../../scripts/goProcess';
import { waitUntilHealthy } from '../../scripts/waitUntilHealthy';

const VITE_CONFIG_PATH = path.resolve(
  __dirname,
  '../../dev/preview/vite.config.mts',
);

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
  const databaseName = createDatabaseName('e2e');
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
