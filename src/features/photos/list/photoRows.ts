import { chunk } from 'es-toolkit';

import { type Photo, PHOTO_KIND_LABELS } from '../../../domain/photo/photo';
import { listPhotoPairs, type PhotoPair } from '../../../domain/photo/photoPair';

export const GRID_COLUMN_COUNT = 3;
const GRID_KINDS = ['progress', 'unexpected'] as const;

export type GridKind = (typeof GRID_KINDS)[number];

interface GridSection {
  kind: GridKind;
  title: string;
  photos: Photo[];
}

export type PhotoRow = { key: string } & (
  | { type: 'heading'; title: string }
  | { type: 'pair'; pair: PhotoPair; pairNumber: number; isNextToShoot: boolean }
  | { type: 'grid'; photos: Photo[] }
);

/** Groups the photos that belong to no pair by kind, leaving out a kind with none. */
export function listGridSections(photos: readonly Photo[]): GridSection[] {
  return GRID_KINDS.flatMap((kind) => {
    const kindPhotos = photos.filter(({ stamp }) => stamp.kind === kind);
    if (kindPhotos.length === 0) return [];
    return { kind, title: `${PHOTO_KIND_LABELS[kind]} (${kindPhotos.length})`, photos: kindPhotos };
  });
}

/** Splits `photos` into grid rows, newest first. */
export function listGridRows(photos: readonly Photo[]): PhotoRow[] {
  return chunk(photos.toReversed(), GRID_COLUMN_COUNT).map((rowPhotos) => ({
    type: 'grid',
    key: rowPhotos.map(({ id }) => id).join(),
    photos: rowPhotos,
  }));
}

/** Lists the rows of the Photos tab: the pairs, then a grid for each other kind, newest first. */
export function listPhotoRows(photos: readonly Photo[]): PhotoRow[] {
  const pairs = listPhotoPairs(photos);
  const nextPair = pairs.findLast(({ after }) => !after);
  const pairRows = pairs.map((pair, index): PhotoRow => ({
    type: 'pair',
    key: pair.id,
    pair,
    pairNumber: index + 1,
    isNextToShoot: pair === nextPair,
  }));
  const sectionRows = listGridSections(photos).flatMap((section): PhotoRow[] => [
    { type: 'heading', key: section.kind, title: section.title },
    ...listGridRows(section.photos),
  ]);
  return [...pairRows.toReversed(), ...sectionRows];
}
