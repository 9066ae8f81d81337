import { UserFacingError } from '../errors';
import type { JobRecord } from '../job/jobRecord';
import { translateMessage } from '../text/appTranslation';
import type { Photo } from './photo';

/** Appends `photo` to the job. Throws when its id is taken, or when an After lacks its Before. */
export function addPhoto(record: JobRecord, photo: Photo): JobRecord {
  const { kind, pairId } = photo.stamp;
  if (record.photos.some(({ id }) => id === photo.id)) {
    throw new UserFacingError(`Photo ${photo.id} is already stored`, {
      userMessage: translateMessage('A photo is already saved here. Go back to add another.'),
    });
  }
  const isItsBefore = ({ stamp }: Photo): boolean =>
    stamp.kind === 'before' && stamp.pairId === pairId;
  if (kind === 'after' && !record.photos.some(isItsBefore)) {
    throw new UserFacingError(`After photo ${photo.id} has no Before photo with its pairId`, {
      userMessage: translateMessage(
        'The Before photo is no longer in this job. Go back and add a new one.',
      ),
    });
  }
  return { ...record, photos: [...record.photos, photo] };
}
