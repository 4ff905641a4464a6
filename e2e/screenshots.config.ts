import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

export default defineConfig<{ fontScale: number }>({
  ...baseConfig,
  testDir: 'screenshots',
  testMatch: '*.ts',
  use: { ...baseConfig.use, deviceScaleFactor: 2, reducedMotion: 'reduce' },
  projects: [
    { name: 'light', use: { viewport: PHONE } },
    { name: 'dark', use: { viewport: PHONE, colorScheme: 'dark' } },
    { name: 'small-light', use: { viewport: SMALL_PHONE } },
    { name: 'small-dark', use: { viewport: SMALL_PHONE, colorScheme: 'dark' } },
    { name: 'large-text', use: { viewport: PHONE, fontScale: 1.6 } },
  ],
});
