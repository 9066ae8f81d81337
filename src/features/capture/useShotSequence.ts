import { compact, union } from 'es-toolkit';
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
  /** Returns to a pair whose After was undone. Has no effect for one that is not in the sequence. */
  reopenPair: (pairId: string | null) => void;
  /** Moves on to the next open pair. The current one comes up again after the last. */
  skipPair: () => void;
  completePair: () => void;
}

export function useShotSequence(request: CaptureRequest): ShotSequence {
  const { pairs } = request;
  const [kind, selectKind] = useState(request.kind);
  const [queuedPairs, setQueuedPairs] = useState(() => {
    const startIndex = Math.max(
      0,
      pairs.findIndex(({ id }) => id === request.pairId),
    );
    return [...pairs.slice(startIndex), ...pairs.slice(0, startIndex)];
  });
  const [pair = null, ...laterPairs] = queuedPairs;
  const isSingleShot = kind === 'unexpected' || request.photoId !== undefined;

  return {
    kind,
    pair,
    pairIndex: pairs.findIndex(({ id }) => id === pair?.id),
    pairCount: pairs.length,
    isSingleShot,
    hasNextShot: !isSingleShot && (kind !== 'after' || laterPairs.length > 0),
    isFinished: kind === 'after' && !pair,
    selectKind,
    reopenPair: (pairId) =>
      setQueuedPairs(
        union(
          pairs.filter(({ id }) => id === pairId),
          queuedPairs,
        ),
      ),
    skipPair: () => setQueuedPairs(compact([...laterPairs, pair])),
    completePair: () => setQueuedPairs(laterPairs),
  };
}
