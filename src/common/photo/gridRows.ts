import { chunk } from 'es-toolkit';
import type { Photo } from '../../domain/photo/photo';

export const GRID_COLUMN_COUNT = 3;

export interface GridRow {
  key: string;
  photos: Photo[];
}

export function listGridRows(photos: readonly Photo[]): GridRow[] {
  return chunk(photos, GRID_COLUMN_COUNT).map((rowPhotos) => ({
    key: rowPhotos.map(({ id }) => id).join(),
    photos: rowPhotos,
  }));
}
