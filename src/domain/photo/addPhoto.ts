import { UserFacingError } from '../errors';
import type { JobRecord } from '../job/jobRecord';
import { translateMessage } from '../text/appTranslation';
import type { Photo } from './photo';
import { editPhoto } from './photoEdits';
import { assignPairNumbers, findPhotoPair } from './photoPair';

/**
 * Appends `photo` to the job. A Before gets the next pair number, and an After becomes its pair's
 * current one. Throws when the id is taken, or when an After lacks its Before.
 */
export function addPhoto(record: JobRecord, photo: Photo): JobRecord {
  const { kind, pairId } = photo.stamp;
  if (record.photos.some(({ id }) => id === photo.id)) {
    throw new UserFacingError(`Photo ${photo.id} is already stored`, {
      userMessage: translateMessage('A photo is already saved here. Go back to add another.'),
    });
  }
  const extendedRecord = { ...record, photos: assignPairNumbers([...record.photos, photo]) };
  if (kind !== 'after') return extendedRecord;

  const pair = findPhotoPair(record.photos, pairId);
  if (!pair) {
    throw new UserFacingError(`After photo ${photo.id} has no Before photo with its pairId`, {
      userMessage: translateMessage(
        'The Before photo is no longer in this job. Go back and add a new one.',
      ),
    });
  }
  return editPhoto(extendedRecord, pair.before.id, { currentAfterId: null });
}
