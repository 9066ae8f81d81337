import { groupBy, without } from 'es-toolkit';

import { hasMarkup, type Photo } from './photo';

export interface PhotoPair {
  /** The `pairId` of its photos. */
  id: string;
  /** "3". Of pairs that got one number on different phones, the later ones are "3-2" and so on. */
  numberText: string;
  before: Photo;
  /** The current After photo: the one that the user chose, or else the most recent. */
  after: Photo | null;
  /** The pair's other After photos, oldest first. */
  earlierAfters: Photo[];
}

export type CompletePhotoPair = PhotoPair & { after: Photo };

/** Groups `photos` into pairs, in the order of their Before photos. */
export function listPhotoPairs(photos: readonly Photo[]): PhotoPair[] {
  const afterPhotos = photos.filter(({ stamp }) => stamp.kind === 'after');
  const afterPhotosByPairId = groupBy(afterPhotos, ({ stamp }) => stamp.pairId ?? '');
  const pairCountsByNumber = new Map<number, number>();
  return photos.flatMap((before) => {
    const { stamp, pairNumber, currentAfterId } = before;
    if (stamp.pairId === null || pairNumber === null) return [];
    const occurrenceCount = (pairCountsByNumber.get(pairNumber) ?? 0) + 1;
    pairCountsByNumber.set(pairNumber, occurrenceCount);
    const afters = afterPhotosByPairId[stamp.pairId] ?? [];
    const after = afters.find(({ id }) => id === currentAfterId) ?? afters.at(-1) ?? null;
    return {
      id: stamp.pairId,
      numberText: occurrenceCount === 1 ? `${pairNumber}` : `${pairNumber}-${occurrenceCount}`,
      before,
      after,
      earlierAfters: after ? without(afters, after) : [],
    };
  });
}

export function findPhotoPair(
  photos: readonly Photo[],
  pairId: string | null,
): PhotoPair | undefined {
  return listPhotoPairs(photos).find(({ id }) => id === pairId);
}

export function isPairComplete(pair: PhotoPair): pair is CompletePhotoPair {
  return pair.after !== null;
}

/** A pair with markup opens as shot, because the alignment crop could exclude the markup. */
export function hasPairMarkup({ before, after }: CompletePhotoPair): boolean {
  return hasMarkup(before) || hasMarkup(after);
}

/** Lists the pairs that have no After photo. */
export function listOpenPairs(photos: readonly Photo[]): PhotoPair[] {
  return listPhotoPairs(photos).filter((pair) => !isPairComplete(pair));
}

/**
 * Gives each Before photo without a number the one after the highest. Deleting the last pair thus
 * frees its number, and Undo in the camera leaves no gap. A signed pair cannot be deleted.
 */
export function assignPairNumbers(photos: readonly Photo[]): Photo[] {
  let highestNumber = Math.max(0, ...photos.map(({ pairNumber }) => pairNumber ?? 0));
  return photos.map((photo) => {
    if (photo.stamp.kind !== 'before' || photo.pairNumber !== null) return photo;
    highestNumber += 1;
    return { ...photo, pairNumber: highestNumber };
  });
}
