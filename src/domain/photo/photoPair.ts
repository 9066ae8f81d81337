import { groupBy } from 'es-toolkit';

import type { Photo } from './photo';

export interface PhotoPair {
  /** The `pairId` of its photos. */
  id: string;
  before: Photo;
  /** The most recent After photo. */
  after: Photo | null;
  /** After photos that were reshot, oldest first. */
  earlierAfters: Photo[];
}

export type CompletePhotoPair = PhotoPair & { after: Photo };

/** Groups `photos` into pairs, in the order of their Before photos. */
export function listPhotoPairs(photos: readonly Photo[]): PhotoPair[] {
  const afterPhotos = photos.filter(({ stamp }) => stamp.kind === 'after');
  const afterPhotosByPairId = groupBy(afterPhotos, ({ stamp }) => stamp.pairId ?? '');
  return photos.flatMap((photo) => {
    const { kind, pairId } = photo.stamp;
    if (kind !== 'before' || pairId === null) return [];
    const afters = afterPhotosByPairId[pairId] ?? [];
    return {
      id: pairId,
      before: photo,
      after: afters.at(-1) ?? null,
      earlierAfters: afters.slice(0, -1),
    };
  });
}

export function isPairComplete(pair: PhotoPair): pair is CompletePhotoPair {
  return pair.after !== null;
}
