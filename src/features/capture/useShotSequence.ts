import { difference, without } from 'es-toolkit';
import { useState } from 'react';
import type { Photo, PhotoKind } from '../../domain/photo/photo';
import { isPairComplete, type PhotoPair } from '../../domain/photo/photoPair';
import type { CaptureRequest } from './captureRequest';

/** What the next shutter press takes. */
export interface ShotSequence {
  kind: PhotoKind;
  /** The pair to line up with. Null for other kinds than After, and after the last pair. */
  pair: PhotoPair | null;
  pairIndex: number;
  pairCount: number;
  /** A change order's form and a retake each need exactly one reviewed photo. */
  isSingleShot: boolean;
  hasNextShot: boolean;
  /** Whether an open pair has not come up yet. */
  hasUnvisitedPair: boolean;
  isFinished: boolean;
  selectKind: (kind: PhotoKind) => void;
  /** Moves on to the next open pair. The current one comes up again after the last. */
  skipPair: () => void;
}

/** `keptPhotos` are those of this visit, saved or not. Deleting one opens its pair again. */
export function useShotSequence(
  request: CaptureRequest,
  keptPhotos: readonly Photo[],
): ShotSequence {
  const { pairs } = request;
  const [kind, selectKind] = useState(request.kind);
  const [skippedPairs, setSkippedPairs] = useState<PhotoPair[]>([]);
  const startIndex = Math.max(
    0,
    pairs.findIndex(({ id }) => id === request.pairId),
  );
  const rotatedPairs = [...pairs.slice(startIndex), ...pairs.slice(0, startIndex)];
  const orderedPairs = [...difference(rotatedPairs, skippedPairs), ...skippedPairs];
  const shotPairIds = new Set(keptPhotos.map(({ stamp }) => stamp.pairId));
  const [pair = null, ...laterPairs] = orderedPairs.filter(({ id }) => !shotPairIds.has(id));
  const isRetake = pairs.some(isPairComplete);
  const isSingleShot = kind === 'unexpected' || request.photoId !== undefined || isRetake;

  return {
    kind,
    pair,
    pairIndex: pairs.findIndex(({ id }) => id === pair?.id),
    pairCount: pairs.length,
    isSingleShot,
    hasNextShot: !isSingleShot && (kind !== 'after' || laterPairs.length > 0),
    hasUnvisitedPair: difference(laterPairs, skippedPairs).length > 0,
    isFinished: kind === 'after' && !pair,
    selectKind,
    skipPair() {
      if (pair) setSkippedPairs([...without(skippedPairs, pair), pair]);
    },
  };
}
