import { expect, type Page } from '@playwright/test';

import { test } from './support/fixtures';

/** Resolves with the width of the job card in the first frame that shows it. */
async function measureFirstCardWidth(page: Page) {
  const width = await page.waitForFunction(
    () => document.querySelector('[aria-label^="Dana Whitfield,"]')?.clientWidth,
  );
  return width.jsonValue();
}

test('renders a job saved while the list was hidden at full width in its first frame', async ({
  page,
  phone,
  job,
}) => {
  await job.completeSetup();
  await job.createJob();
  await job.logReading();
  await expect(phone.getByRole('tab', { name: 'Photos' })).toBeVisible();

  const firstWidth = measureFirstCardWidth(page);
  await job.pressButton('Back');

  expect(await firstWidth).toBeGreaterThan(300);
});
