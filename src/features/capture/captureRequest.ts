import { mixed, object, string } from 'yup';
import { type Photo, PHOTO_KIND_LABELS, type PhotoKind } from '../../domain/photo/photo';
import { findPhotoPair, listOpenPairs, type PhotoPair } from '../../domain/photo/photoPair';

/** The photos that the capture route was opened to take. */
export interface CaptureRequest {
  kind: PhotoKind;
  /** The pairs to take After photos of, in order. Empty for other kinds. */
  pairs: PhotoPair[];
  /** The pair to start with. Absent for "Shoot Afters", which starts with the first. */
  pairId?: string;
  photoId?: string;
}

function isPhotoKind(value: unknown): value is PhotoKind {
  return Object.keys(PHOTO_KIND_LABELS).some((kind) => kind === value);
}

const paramsSchema = object({
  kind: mixed(isPhotoKind).required(),
  pairId: string(),
  photoId: string().uuid(),
}).strict();

/** A retake stands alone. Any other After photo can be followed by those of the other open pairs. */
function listRequestedPairs(photos: readonly Photo[], pairId: string | undefined): PhotoPair[] {
  const openPairs = listOpenPairs(photos);
  if (pairId === undefined) return openPairs;
  const pair = findPhotoPair(photos, pairId);
  if (!pair) return [];
  return pair.after ? [pair] : openPairs;
}

/** Returns null when the URL parameters are invalid, or leave an After photo without a pair. */
export function parseCaptureRequest(
  params: unknown,
  photos: readonly Photo[],
): CaptureRequest | null {
  if (!paramsSchema.isValidSync(params)) return null;
  const { kind, pairId, photoId } = params;
  if (kind !== 'after') return { kind, pairs: [], photoId };
  const pairs = listRequestedPairs(photos, pairId);
  return pairs.length > 0 ? { kind, pairs, pairId, photoId } : null;
}
