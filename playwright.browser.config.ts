import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

/** The default differs from the port of `npm run dev`, so that both can run at once. */
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8181';
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

/** Long enough for Metro to bundle the app with an empty cache on two cores. */
const COLD_START_TIMEOUT_MS = 600_000;

/** Tests that drive the app in the browser preview. */
export default defineConfig({
  ...baseConfig,
  timeout: COLD_START_TIMEOUT_MS,
  expect: { timeout: 30_000 },
  workers: 1,
  webServer: {
    command: `npx expo start dev --offline --port ${PREVIEW_PORT}`,
    url: PREVIEW_URL,
    timeout: COLD_START_TIMEOUT_MS,
    // CI turns off file watching, so an edit cannot reload the app during a test.
    env: { CI: '1' },
  },
  projects: [
    {
      name: 'browser',
      testDir: 'test/browser',
      testMatch: '*.spec.ts',
      outputDir: 'test-results/browser',
      use: {
        baseURL: PREVIEW_URL,
        viewport: { width: 430, height: 932 },
        locale: 'en-US',
        timezoneId: 'America/Denver',
        actionTimeout: 30_000,
        screenshot: 'only-on-failure',
      },
    },
  ],
});
