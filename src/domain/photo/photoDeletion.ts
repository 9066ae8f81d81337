import { without } from 'es-toolkit';

import { listWorkPhotos } from '../certificate/certificatePhotos';
import { UserFacingError } from '../errors';
import { getById, type JobRecord } from '../job/jobRecord';
import type { Photo, PhotoSnapshot } from './photo';
import { isPairComplete, listPhotoPairs } from './photoPair';

/** Returns the on-screen reason why `photo` cannot be deleted, or null when it can. */
export function findDeletionRestriction(record: JobRecord, photo: Photo): string | null {
  const isSamePhoto = ({ stamp }: PhotoSnapshot): boolean => stamp.photoId === photo.id;

  const certificateContent = record.certificates
    .map(({ payload }) => payload.content)
    .find((content) => listWorkPhotos(content).some(isSamePhoto));
  if (certificateContent) {
    return `This photo is on version ${certificateContent.version} of the signed certificate, so it stays on record.`;
  }

  const signedChangeOrder = Object.values(record.signedContents)
    .filter((content) => content.type === 'changeOrder')
    .find(({ photos }) => photos.some(isSamePhoto));
  if (signedChangeOrder) {
    return `The client signed change order ${signedChangeOrder.number} with this photo, so it stays on record.`;
  }

  const pair = listPhotoPairs(record.photos).find(({ before }) => before.id === photo.id);
  if (pair && isPairComplete(pair)) {
    return 'An After photo needs its Before. Delete every After photo of this pair first.';
  }
  return null;
}

/** Removes a photo from the job and from its change orders. Throws when deletion is restricted. */
export function removePhoto(record: JobRecord, photoId: string): JobRecord {
  const photo = getById(record.photos, photoId);
  const restriction = findDeletionRestriction(record, photo);
  if (restriction !== null) {
    throw new UserFacingError(`Photo ${photoId} is still referenced`, { userMessage: restriction });
  }
  return {
    ...record,
    photos: without(record.photos, photo),
    changeOrders: record.changeOrders.map((changeOrder) => ({
      ...changeOrder,
      photoIds: without(changeOrder.photoIds, photoId),
    })),
  };
}
