import { expect, type Page } from '@playwright/test';

import { test } from './support/fixtures';

const CLIENT_NAMES =
  'Raman Nguyen Haddad Ortega Olsen Park Reyes Novak Brandt Sato Grant Marin'.split(' ');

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

test('filters twelve jobs while a search is typed, erased and retyped on a slow CPU', async ({
  page,
  phone,
  job,
}) => {
  await job.completeSetup();
  for (const clientName of CLIENT_NAMES) {
    await job.pressButton('New Job');
    await job.fillFields({ 'Client name': clientName });
    await job.pressButton('Save');
    await expect(phone.getByRole('tab', { name: 'Photos' })).toBeVisible();
    await job.pressButton('Back');
  }
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: 4 });

  await phone.getByRole('searchbox').focus();
  for (const key of ['r', 'a', 'm', 'Backspace', 'Backspace', 'Backspace', 'n', 'g', 'u']) {
    await page.keyboard.press(key, { delay: 60 });
  }

  await expect(phone.getByRole('button', { name: /, Open,/ })).toHaveAccessibleName(/^Nguyen/);
});
