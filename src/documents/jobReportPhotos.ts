import { html, type SafeHtml } from '@remix-run/html-template';
import { chunk, compact, upperFirst } from 'es-toolkit';

import type { JobRecord } from '../domain/jobRecord';
import { createPhotoSnapshot, type Photo } from '../domain/photo';
import { listPhotoPairs, type PhotoPair } from '../domain/photoPair';
import type { DocumentOptions } from './documentInputs';
import { renderSection } from './parts/blockFlow';
import { PHOTOS_PER_ROW, renderPhotoRow, type TitledPhoto } from './parts/photoRow';
import { formatChangeOrderNumbers } from './referenceText';

/** Two rows of this height fit on a page. */
const MAX_PHOTO_HEIGHT_PX = 300;

function createTitledPhoto(title: string, photo: Photo): TitledPhoto {
  return { title, photo: createPhotoSnapshot(photo) };
}

function listPairPhotos({ before, after, earlierAfters }: PhotoPair, index: number): TitledPhoto[] {
  const pairName = `Pair ${index + 1}`;
  return compact([
    createTitledPhoto(after ? `${pairName}: Before` : `${pairName}: Before only`, before),
    after && createTitledPhoto(`${pairName}: After`, after),
    ...earlierAfters.map((photo) => createTitledPhoto(`${pairName}: Earlier After`, photo)),
  ]);
}

function listProgressPhotos({ photos }: JobRecord): TitledPhoto[] {
  return photos
    .filter(({ stamp }) => stamp.kind === 'progress')
    .map((photo, index) => createTitledPhoto(`Progress ${index + 1}`, photo));
}

/** Titles each unexpected photo with the change orders that use it. */
function listUnexpectedPhotos({ photos, changeOrders }: JobRecord): TitledPhoto[] {
  return photos
    .filter(({ stamp }) => stamp.kind === 'unexpected')
    .map((photo) => {
      const numbers = changeOrders
        .filter(({ photoIds }) => photoIds.includes(photo.id))
        .map(({ number }) => number);
      const title =
        numbers.length > 0 ? upperFirst(formatChangeOrderNumbers(numbers)) : 'Unexpected';
      return createTitledPhoto(title, photo);
    });
}

/** Renders every photo of `record` once, in a section for its kind. Each pair starts a row. */
export function renderPhotoSections(record: JobRecord, options: DocumentOptions): SafeHtml {
  const renderRows = (photos: TitledPhoto[]): SafeHtml[] =>
    chunk(photos, PHOTOS_PER_ROW).map((row) => renderPhotoRow(row, MAX_PHOTO_HEIGHT_PX, options));
  const pairRows = listPhotoPairs(record.photos).map(listPairPhotos).flatMap(renderRows);
  return html`
    ${renderSection('Before and after', pairRows)}
    ${renderSection('Progress photos', renderRows(listProgressPhotos(record)))}
    ${renderSection('Unexpected conditions', renderRows(listUnexpectedPhotos(record)))}
  `;
}
