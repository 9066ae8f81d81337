import { html, type SafeHtml } from '@remix-run/html-template';
import { chunk, compact, upperFirst } from 'es-toolkit';

import type { JobRecord } from '../domain/job/jobRecord';
import { createPhotoSnapshot, type Photo } from '../domain/photo/photo';
import { listPhotoPairs, type PhotoPair } from '../domain/photo/photoPair';
import type { DocumentOptions } from './documentInputs';
import { renderSection } from './parts/blockFlow';
import {
  PHOTOS_PER_ROW,
  renderPhotoRow,
  renderSinglePhotoRow,
  type TitledPhoto,
} from './parts/photoRow';
import { formatChangeOrderNumbers } from './referenceText';

/** Page 1 has room for only one row of portrait photos, so the first row is taller. */
const MAX_FIRST_PHOTO_HEIGHT_PX = 420;
/** Two rows of this height fit on a page. */
const MAX_PHOTO_HEIGHT_PX = 300;

function createTitledPhoto(title: string, photo: Photo): TitledPhoto {
  return { title, photo: createPhotoSnapshot(photo) };
}

function listPairPhotos({ numberText, before, after, earlierAfters }: PhotoPair): TitledPhoto[] {
  const pairName = `Pair ${numberText}`;
  return compact([
    createTitledPhoto(after ? `${pairName}: Before` : `${pairName}: Before only`, before),
    after && createTitledPhoto(`${pairName}: After`, after),
    ...earlierAfters.map((photo) => createTitledPhoto(`${pairName}: Earlier After`, photo)),
  ]);
}

function listProgressPhotos({ photos }: JobRecord): TitledPhoto[] {
  return photos
    .filter(({ stamp }) => stamp.kind === 'progress')
    .map((photo, index) => {
      const titleParts = [`Progress ${index + 1}`, photo.stamp.reading?.label];
      return createTitledPhoto(compact(titleParts).join(': '), photo);
    });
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

function renderRow(photos: TitledPhoto[], maxHeightPx: number, options: DocumentOptions): SafeHtml {
  const [firstPhoto, secondPhoto] = photos;
  return firstPhoto && !secondPhoto
    ? renderSinglePhotoRow(firstPhoto, options)
    : renderPhotoRow(photos, maxHeightPx, options);
}

/** Renders every Before and After photo of `record`. Each pair starts a row. */
export function renderPairSection(record: JobRecord, options: DocumentOptions): SafeHtml | null {
  const rows = listPhotoPairs(record.photos)
    .flatMap((pair) => chunk(listPairPhotos(pair), PHOTOS_PER_ROW))
    .map((row, index) =>
      renderRow(row, index === 0 ? MAX_FIRST_PHOTO_HEIGHT_PX : MAX_PHOTO_HEIGHT_PX, options),
    );
  return renderSection('Before and after', rows);
}

/** Renders the photos of `record` that belong to no pair, in a section for each kind. */
export function renderUnpairedPhotoSections(record: JobRecord, options: DocumentOptions): SafeHtml {
  const renderRows = (photos: TitledPhoto[]): SafeHtml[] =>
    chunk(photos, PHOTOS_PER_ROW).map((row) => renderRow(row, MAX_PHOTO_HEIGHT_PX, options));
  return html`
    ${renderSection('Progress photos', renderRows(listProgressPhotos(record)))}
    ${renderSection('Unexpected conditions', renderRows(listUnexpectedPhotos(record)))}
  `;
}
