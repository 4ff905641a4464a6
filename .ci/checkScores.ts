// Usage: tsx .ci/checkScores.ts TOOLS_DIRECTORY
// Runs the external scorers against a dev server, and fails when a metric is below its minimum.
import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { runWithServer } from '../bench/server';

const MINIMUM_SCORES: Record<string, Record<string, number>> = {
  'score-receipts.mjs': {
    lineF1: 0.975,
    food: 0.92,
    nonFood: 0.94,
    weight: 0.95,
    discount: 0.9,
    total: 0.95,
    date: 0.95,
    duplicateFlagged: 1,
    distinctAccepted: 1,
    nonGrocery: 1,
  },
  'score-assistant.mjs': {
    params: 0.95,
    constraintsSatisfied: 1,
    hasCards: 0.97,
  },
};

runWithServer(async ({ server }) => {
  for (const [scorer, minimums] of Object.entries(MINIMUM_SCORES)) {
    const { stdout } = await promisify(execFile)('node', [
      path.join(process.argv[2], scorer),
      '--url',
      server.url,
    ]);
    console.log(stdout);
    const scores: Record<string, number> = JSON.parse(
      stdout.trim().split('\n').at(-1) ?? '',
    );
    for (const [metric, minimum] of Object.entries(minimums)) {
      if (!(scores[metric] >= minimum)) {
        console.error(
          `${scorer}: ${metric} is ${scores[metric]}, expected at least ${minimum}`,
        );
        process.exitCode = 1;
      }
    }
  }
});
