import { useState } from 'react';
import type { PhotoKind } from '../../domain/photo/photo';
import type { PhotoPair } from '../../domain/photo/photoPair';
import type { CaptureRequest } from './captureRequest';

/** What the next shutter press takes. */
export interface ShotSequence {
  kind: PhotoKind;
  /** The pair to line up with. Null for other kinds than After, and after the last pair. */
  pair: PhotoPair | null;
  pairIndex: number;
  pairCount: number;
  /** An unexpected item's form waits for exactly one reviewed photo. */
  isSingleShot: boolean;
  hasNextShot: boolean;
  isFinished: boolean;
  selectKind: (kind: PhotoKind) => void;
  /** Has no effect for a pair that is not in the sequence. */
  selectPair: (pairId: string | null) => void;
  selectNextPair: () => void;
}

export function useShotSequence(request: CaptureRequest): ShotSequence {
  const { pairs } = request;
  const findPairIndex = (pairId?: string | null): number =>
    pairs.findIndex(({ id }) => id === pairId);
  const [kind, selectKind] = useState(request.kind);
  const [pairIndex, setPairIndex] = useState(() => Math.max(0, findPairIndex(request.pairId)));
  const pair = pairs[pairIndex] ?? null;
  const isSingleShot = kind === 'unexpected' || request.photoId !== undefined;

  return {
    kind,
    pair,
    pairIndex,
    pairCount: pairs.length,
    isSingleShot,
    hasNextShot: !isSingleShot && (kind !== 'after' || pairIndex + 1 < pairs.length),
    isFinished: kind === 'after' && !pair,
    selectKind,
    selectPair(pairId) {
      const index = findPairIndex(pairId);
      if (index !== -1) setPairIndex(index);
    },
    selectNextPair: () => setPairIndex(Math.min(pairIndex + 1, pairs.length)),
  };
}
