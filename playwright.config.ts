import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/node/chromium';

/** Tests of printed PDFs, which need no server. */
export default defineConfig({
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  use: { launchOptions: getChromiumLaunchOptions() },
  projects: [
    {
      name: 'documents',
      testDir: 'test/documents',
      testMatch: '*.spec.ts',
      outputDir: 'test-results/documents',
    },
  ],
});
