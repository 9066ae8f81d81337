import { expect, test } from '@playwright/test';

import { renderCertificateHtml } from '../../src/documents/certificateHtml';
import { listWorkPhotos } from '../../src/domain/certificate/certificatePhotos';
import { createPhotoSnapshot } from '../../src/domain/photo/photo';
import { buildPhoto } from '../builders/buildPhoto';
import { buildCertificateDocument } from './builders/buildCertificateDocument';
import { buildDocumentOptions } from './builders/buildDocumentOptions';
import { buildPhotoUris } from './builders/buildPhotoUris';

test.use({ viewport: { width: 390, height: 844 }, isMobile: true });

test('shows two separate Letter sheets within the width of a phone', async ({ page }) => {
  await page.setContent(renderCertificateHtml(buildCertificateDocument(), buildDocumentOptions()));
  const sheets = page.locator('.sheet');

  await expect(sheets.first()).toBeInViewport({ ratio: 0.99 });
  expect(await sheets.first().boundingBox()).toMatchObject({ y: 16, height: 1056 });
  expect(await sheets.last().boundingBox()).toMatchObject({ y: 1088, height: 1056 });
});

test('shows "location unavailable" in red', async ({ page }) => {
  const beforePhoto = createPhotoSnapshot(buildPhoto({ lat: null, lng: null, accuracyM: null }));
  const document = buildCertificateDocument({ beforePhoto });

  await page.setContent(renderCertificateHtml(document, buildDocumentOptions()));

  await expect(page.getByText('location unavailable')).toHaveCSS('color', 'rgb(179, 18, 15)');
});

test('loads an embedded photo and shows all of it', async ({ page }) => {
  const document = buildCertificateDocument();
  const photoUris = await buildPhotoUris(listWorkPhotos(document.content));

  await page.setContent(renderCertificateHtml(document, buildDocumentOptions({ photoUris })));

  await expect(page.getByAltText('Before photo')).toHaveJSProperty('naturalWidth', 504);
  await expect(page.getByAltText('Before photo')).toHaveCSS('object-fit', 'contain');
});
