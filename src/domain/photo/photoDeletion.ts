import { difference, union } from 'es-toolkit';
import { listWorkPhotos } from '../certificate/certificatePhotos';
import { UserFacingError } from '../errors';
import type { JobRecord } from '../job/jobRecord';
import { translateMessage } from '../text/appTranslation';
import type { Photo, PhotoSnapshot } from './photo';
import { listPhotoPairs } from './photoPair';

/** Maps the id of each photo in signed or sent content to the on-screen reason why it stays. */
function collectSignedPhotoReasons({
  signedContents,
  certificates,
}: JobRecord): Map<string, string> {
  const reasons = new Map<string, string>();
  function addReason(snapshots: readonly PhotoSnapshot[], reason: string): void {
    for (const { stamp } of snapshots) reasons.set(stamp.photoId, reason);
  }

  for (const content of Object.values(signedContents)) {
    if (content.type !== 'changeOrder') continue;
    addReason(
      content.photos,
      translateMessage(
        'The client signed or received change order {number}, so its photos stay on record.',
        { number: content.number },
      ),
    );
  }
  const certificateContents = [
    ...Object.values(signedContents).filter((content) => content.type === 'certificateContent'),
    ...certificates.map(({ payload }) => payload.content),
  ];
  for (const content of certificateContents) {
    addReason(
      listWorkPhotos(content),
      translateMessage(
        'The photos on version {version} of the signed certificate stay on record.',
        { version: content.version },
      ),
    );
  }
  return reasons;
}

/** Maps each of `photoIds` that cannot be deleted together with the others to the on-screen reason. */
function findDeletionRestrictions(
  record: JobRecord,
  photoIds: readonly string[],
): Map<string, string> {
  const selectedIds = new Set(photoIds);
  const restrictions = new Map(
    [...collectSignedPhotoReasons(record)].filter(([id]) => selectedIds.has(id)),
  );
  const isKept = ({ id }: Photo): boolean => !selectedIds.has(id) || restrictions.has(id);
  for (const { before, after, earlierAfters } of listPhotoPairs(record.photos)) {
    if (after && !isKept(before) && [after, ...earlierAfters].some(isKept)) {
      restrictions.set(
        before.id,
        translateMessage(
          'An After photo needs its Before. Delete every After photo of the pair first.',
        ),
      );
    }
  }
  return restrictions;
}

/** Lists the earlier After photos of each pair whose Before and current After are in `photoIds`. */
function listDependentAfterIds(photos: readonly Photo[], photoIds: readonly string[]): string[] {
  const selectedIds = new Set(photoIds);
  return listPhotoPairs(photos)
    .filter(({ before, after }) => after && selectedIds.has(before.id) && selectedIds.has(after.id))
    .flatMap(({ earlierAfters }) => earlierAfters.map(({ id }) => id));
}

interface DeletionPlan {
  deletableIds: string[];
  /** How many of `deletableIds` were not selected. */
  earlierAfterCount: number;
  /** The reason for each selected photo that stays, by its id. */
  restrictions: Map<string, string>;
}

/** Deleting both photos of a pair also deletes its earlier After photos, which the grid hides. */
export function planDeletion(record: JobRecord, selectedIds: readonly string[]): DeletionPlan {
  const candidateIds = union(selectedIds, listDependentAfterIds(record.photos, selectedIds));
  const restrictions = findDeletionRestrictions(record, candidateIds);
  const unrestrictedIds = selectedIds.filter((id) => !restrictions.has(id));
  const deletableIds = union(
    unrestrictedIds,
    listDependentAfterIds(record.photos, unrestrictedIds),
  );
  for (const id of difference(candidateIds, selectedIds)) restrictions.delete(id);
  return {
    deletableIds,
    earlierAfterCount: deletableIds.length - unrestrictedIds.length,
    restrictions,
  };
}

/** Removes photos from the job and from its change orders. Throws when any of them is restricted. */
export function removePhotos(record: JobRecord, photoIds: readonly string[]): JobRecord {
  const [restriction] = findDeletionRestrictions(record, photoIds);
  if (restriction) {
    const [photoId, userMessage] = restriction;
    throw new UserFacingError(`Photo ${photoId} is still referenced`, { userMessage });
  }
  const removedIds = new Set(photoIds);
  return {
    ...record,
    photos: record.photos.filter(({ id }) => !removedIds.has(id)),
    changeOrders: record.changeOrders.map((changeOrder) => ({
      ...changeOrder,
      photoIds: changeOrder.photoIds.filter((id) => !removedIds.has(id)),
    })),
  };
}
