import { compact, groupBy } from 'es-toolkit';
import { listGridRows } from '../../../common/photo/gridRows';
import type { Photo, PhotoKind } from '../../../domain/photo/photo';
import { listOpenPairs, listPhotoPairs, type PhotoPair } from '../../../domain/photo/photoPair';

const GRID_KINDS = ['progress', 'unexpected'] as const;

export const PHOTO_FILTERS = ['all', 'missingAfter', ...GRID_KINDS] as const;

export type PhotoFilter = (typeof PHOTO_FILTERS)[number];

export type PhotoRow = { key: string } & (
  | { type: 'heading'; kind: PhotoKind }
  | { type: 'pair'; pair: PhotoPair }
  | { type: 'grid'; photos: Photo[] }
);

function filterByKind(photos: readonly Photo[], kind: PhotoKind): Photo[] {
  return photos.filter(({ stamp }) => stamp.kind === kind);
}

function listPairRows(pairs: readonly PhotoPair[]): PhotoRow[] {
  return pairs.map((pair) => ({ type: 'pair', key: pair.id, pair }));
}

function listKindRows(photos: readonly Photo[], kind: PhotoKind): PhotoRow[] {
  return listGridRows(filterByKind(photos, kind)).map((row) => ({ type: 'grid', ...row }));
}

/** Lists the rows of the Photos tab: the pairs, then a grid for each other kind, in shooting order. */
export function listPhotoRows(photos: readonly Photo[], filter: PhotoFilter): PhotoRow[] {
  if (filter === 'missingAfter') return listPairRows(listOpenPairs(photos));
  if (filter !== 'all') return listKindRows(photos, filter);
  const sectionRows = GRID_KINDS.flatMap((kind): PhotoRow[] => {
    const rows = listKindRows(photos, kind);
    return rows.length === 0 ? [] : [{ type: 'heading', key: kind, kind }, ...rows];
  });
  return [...listPairRows(listPhotoPairs(photos)), ...sectionRows];
}

/** Lists the photos that `rows` show. */
export function listRowPhotos(rows: readonly PhotoRow[]): Photo[] {
  return rows.flatMap((row) => {
    if (row.type === 'pair') return compact([row.pair.before, row.pair.after]);
    return row.type === 'grid' ? row.photos : [];
  });
}

export function countPhotosByFilter(photos: readonly Photo[]): Record<PhotoFilter, number> {
  return {
    all: photos.length,
    missingAfter: listOpenPairs(photos).length,
    progress: filterByKind(photos, 'progress').length,
    unexpected: filterByKind(photos, 'unexpected').length,
  };
}

/** Sorts `photos` as the tab does, with every After photo of a pair following its Before. */
export function sortForViewing(photos: readonly Photo[]): Photo[] {
  const aftersByPairId = groupBy(filterByKind(photos, 'after'), ({ stamp }) => stamp.pairId ?? '');
  return [
    ...listPhotoPairs(photos).flatMap(({ id, before }) => [before, ...(aftersByPairId[id] ?? [])]),
    ...GRID_KINDS.flatMap((kind) => filterByKind(photos, kind)),
  ];
}
