// Builds both release bundles with Metro, and checks that they hold only phone code.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_DIRECTORIES = [
  'dev',
  'e2e',
  'node_modules/react-dom',
  'node_modules/react-native-web',
];

function buildBundle(platform: string): string {
  const outputDirectory = path.join('build/bundle', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  mkdirSync(outputDirectory, { recursive: true });
  execFileSync(
    'react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${outputDirectory}`,
    ],
    { stdio: 'inherit' },
  );
  return bundlePath;
}

function listModulePaths(bundlePath: string): string[] {
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  return sourceMap.sources.map(source => path.relative('.', source));
}

for (const platform of PLATFORMS) {
  const bundlePath = buildBundle(platform);
  const modulePaths = listModulePaths(bundlePath);
  if (!modulePaths.includes('App.tsx')) {
    throw new Error(`${bundlePath}.map does not list App.tsx in its sources`);
  }
  const forbiddenPaths = modulePaths.filter(modulePath =>
    FORBIDDEN_DIRECTORIES.some(directory =>
      modulePath.startsWith(directory + path.sep),
    ),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(`${bundlePath} includes ${forbiddenPaths.join(', ')}`);
  }
  const megabytes = (statSync(bundlePath).size / 1e6).toFixed(1);
  console.log(`${bundlePath}: ${megabytes} MB, ${modulePaths.length} modules`);
}
