import { isEqual } from 'es-toolkit';

import type { CertificateContent } from '../../domain/certificate';
import { rebuildContent } from '../../domain/certificateChoices';
import { UserFacingError } from '../../domain/errors';
import { getById, type JobRecord } from '../../domain/jobRecord';
import { PHOTO_KIND_LABELS } from '../../domain/photo';
import type { AppThunk, RootState } from '../../store/createAppStore';
import { selectKeyFingerprint, selectProfile } from '../../store/sessionSlice';
import { checkPhotoSeal } from '../photos/photoThunks';

/** Throws unless `content` is what its choices give for `record`, as the next version. */
export function assertContentIsCurrent(
  state: RootState,
  record: JobRecord,
  content: CertificateContent,
): void {
  const currentContent = rebuildContent(
    record,
    content,
    selectProfile(state),
    selectKeyFingerprint(state),
  );
  if (!isEqual(content, currentContent)) {
    throw new UserFacingError(`content differs from the current record of job ${record.job.id}`, {
      userMessage: 'The job changed after this certificate was signed. Review it and sign again.',
    });
  }
}

/** Rejects unless the stored originals of both page 1 photos match their seals. */
export function assertPairIsIntact(
  record: JobRecord,
  { beforePhoto, afterPhoto }: CertificateContent,
): AppThunk {
  return async (dispatch) => {
    for (const { stamp } of [beforePhoto, afterPhoto]) {
      const sealStatus = await dispatch(checkPhotoSeal(getById(record.photos, stamp.photoId)));
      if (sealStatus === 'intact') continue;
      const problem = sealStatus === 'altered' ? 'no longer matches its seal' : 'could not be read';
      throw new UserFacingError(`The original of photo ${stamp.photoId} is ${sealStatus}`, {
        userMessage: `The original ${PHOTO_KIND_LABELS[stamp.kind]} photo ${problem}. Choose another pair, or restore a backup.`,
      });
    }
  };
}

/** Throws when any photo printed as a labelled box, because an issued PDF is never reprinted. */
export function assertPhotosArePrinted(
  { items }: CertificateContent,
  unreadablePhotoIds: readonly string[],
): void {
  if (unreadablePhotoIds.length === 0) return;
  const affectedItem = items.find(({ content }) =>
    content.photos.some(({ stamp }) => unreadablePhotoIds.includes(stamp.photoId)),
  );
  throw new UserFacingError(`Photos ${unreadablePhotoIds.join(', ')} have no decodable copy`, {
    userMessage: affectedItem
      ? `The photo of change order ${affectedItem.content.number} could not be read. Restore a backup, or void that item and add it again.`
      : 'The phone could not resize the Before and After photos. Close other apps, then try again.',
  });
}
