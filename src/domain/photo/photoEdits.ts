import { getById, type JobRecord, replaceById } from '../job/jobRecord';
import type { Photo } from './photo';
import { findPhotoPair } from './photoPair';

/** Changes the fields of a photo that are outside its seal. */
export function editPhoto(
  record: JobRecord,
  photoId: string,
  changes: Partial<Pick<Photo, 'caption' | 'markup' | 'currentAfterId'>>,
): JobRecord {
  const photo = { ...getById(record.photos, photoId), ...changes };
  return { ...record, photos: replaceById(record.photos, photo) };
}

/** Makes `afterPhotoId` the After photo that its pair shows. */
export function setCurrentAfter(record: JobRecord, afterPhotoId: string): JobRecord {
  const { kind, pairId } = getById(record.photos, afterPhotoId).stamp;
  const pair = findPhotoPair(record.photos, pairId);
  if (kind !== 'after' || !pair) {
    throw new RangeError(`afterPhotoId ${afterPhotoId} is not an After photo of any pair`);
  }
  return editPhoto(record, pair.before.id, { currentAfterId: afterPhotoId });
}
