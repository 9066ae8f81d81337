import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test.beforeEach(async ({ job }) => {
  await job.completeSetup();
  await job.pressButton('Settings');
});

test("the preview's services pass every contract check", async ({ job, phone }) => {
  await job.pressButton('Diagnostics');

  await expect(phone.getByText('Every check passed')).toBeVisible({ timeout: 60_000 });
});

test('a double tap on Back leaves one screen', async ({ job, phone }) => {
  await job.pressButton('Privacy');

  await phone.getByRole('button', { name: 'Back', exact: true }).dblclick({ delay: 20 });

  await expect(phone.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
