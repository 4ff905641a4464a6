// Starts the server, Metro and the preview, then seeds the demo household.
import concurrently from 'concurrently';
import { getPreviewPort, getServerUrl } from './addresses.mts';
import { waitUntilHealthy } from './waitUntilHealthy';

const METRO_PORT = process.env.RCT_METRO_PORT ?? '8081';

async function seedAndPrintAddresses() {
  await waitUntilHealthy(getServerUrl());
  await concurrently([
    { name: 'demo', command: `tsx dev/demo/seed.ts ${getServerUrl()}` },
  ]).result;
  console.log(`
  Larderly is running.

  Preview      http://127.0.0.1:${getPreviewPort()}
  Server       ${getServerUrl()}
  Metro        http://127.0.0.1:${METRO_PORT}
  Test logins  dev/README.md
`);
}

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev:server' },
    { name: 'metro', command: 'npm run --silent start' },
    { name: 'preview', command: 'npm run --silent dev:preview' },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);

result.then(
  () => process.exit(0),
  () => process.exit(1),
);
seedAndPrintAddresses().catch(error =>
  console.error('The demo household was not seeded:', error),
);
