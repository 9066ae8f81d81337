import type { JobRecord } from '../job/jobRecord';
import type { Photo } from '../photo/photo';

/** Returns the photos of `photoIds` in that order, without the cancelled and deleted ones. */
export function listStoredPhotos({ photos }: JobRecord, photoIds: readonly string[]): Photo[] {
  return photoIds.flatMap((photoId) => photos.find(({ id }) => id === photoId) ?? []);
}
