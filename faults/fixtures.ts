import { test as base } from '@playwright/test';
import { Deployment } from './Deployment';

export const test = base.extend<{ deployment: Deployment }>({
  deployment: async ({}, provide) => {
    const deployment = new Deployment();
    try {
      await deployment.start();
      await provide(deployment);
    } finally {
      await deployment.stop();
    }
  },
});
