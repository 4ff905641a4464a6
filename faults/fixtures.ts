import { test as base } from '@playwright/test';
import { Deployment } from './Deployment';

export const test = base.extend<{ deployment: Deployment }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  deployment: async ({}, use) => {
    const deployment = new Deployment();
    try {
      await deployment.start();
      await use(deployment);
    } finally {
      await deployment.stop();
    }
  },
});
