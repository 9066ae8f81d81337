import { mixed, object, string } from 'yup';

import { type Photo, PHOTO_KIND_LABELS, type PhotoKind } from '../../domain/photo/photo';
import { listPhotoPairs } from '../../domain/photo/photoPair';

/** The photo that the capture route was opened to take. */
export interface CaptureRequest {
  kind: PhotoKind;
  /** The photo to line up with. Null unless `kind` is "after". */
  before: Photo | null;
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

/** Returns null when the URL parameters are invalid, or name a pair that is not among `photos`. */
export function parseCaptureRequest(
  params: unknown,
  photos: readonly Photo[],
): CaptureRequest | null {
  if (!paramsSchema.isValidSync(params)) return null;
  const { kind, pairId, photoId } = params;
  if (kind !== 'after') return { kind, before: null, photoId };
  const pair = listPhotoPairs(photos).find(({ id, after }) => (pairId ? id === pairId : !after));
  return pair ? { kind, before: pair.before, photoId } : null;
}
