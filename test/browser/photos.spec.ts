import { expect, type Page } from '@playwright/test';
import { range } from 'es-toolkit';

import { createSolidJpeg } from '../images/pixels';
import { test } from './support/fixtures';
import type { JobSteps } from './support/JobSteps';

async function createJobWithPhotos(page: Page, job: JobSteps, photoCount: number) {
  const buffer = Buffer.from(await createSolidJpeg('blue', { widthPx: 80, heightPx: 60 }));
  await job.completeSetup();
  await job.createJob();
  await job.pressButton('Import from your library');
  const fileChooser = page.waitForEvent('filechooser');
  await job.pressButton('Progress photos');
  const files = range(photoCount).map((index) => ({
    name: `${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }));
  await (await fileChooser).setFiles(files);
  await job.pressButton('Done');
}

test('keeps the scroll position of the grid after a photo is taken', async ({
  page,
  phone,
  job,
}) => {
  await createJobWithPhotos(page, job, 30);
  const heading = phone.getByRole('heading', { name: 'Progress' });
  await heading.hover();
  await page.mouse.wheel(0, 400);
  await expect(heading).not.toBeInViewport();

  await job.pressButton('Add Progress');
  await job.keepPhoto();

  await expect(phone.getByRole('radio', { name: 'Progress (31)' })).toBeVisible();
  await expect(heading).not.toBeInViewport();
});

test('scrolls to a new photo below the viewport on request', async ({ page, phone, job }) => {
  await createJobWithPhotos(page, job, 30);
  await job.pressButton('Add Progress');
  await job.keepPhoto();

  await job.pressButton('Show the new photo');

  await expect(
    phone.getByRole('button', { name: /^Progress photo, (?!Imported)/ }),
  ).toBeInViewport();
  await expect(phone.getByText('Show the new photo')).toBeHidden();
});

test('does not offer to scroll to a new photo that is in view', async ({ page, phone, job }) => {
  await createJobWithPhotos(page, job, 1);

  await job.pressButton('Add Progress');
  await job.keepPhoto();

  await expect(phone.getByRole('radio', { name: 'Progress (2)' })).toBeVisible();
  await expect(phone.getByText('Show the new photo')).toBeHidden();
});

test('shows the next photo after a swipe in the viewer', async ({ page, phone, job }) => {
  await createJobWithPhotos(page, job, 2);
  await phone
    .getByRole('button', { name: /^Progress photo/ })
    .first()
    .click();
  await expect(phone.getByText('Unchanged since its import')).toBeVisible();

  await page.mouse.move(350, 200);
  await page.mouse.down();
  await page.mouse.move(30, 200, { steps: 10 });
  await page.mouse.up();

  await expect(phone.getByText('Photo 2 of 2')).toBeVisible();
});
