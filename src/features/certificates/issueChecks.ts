import type { CertificateContent } from '../../domain/certificate/certificate';
import { listWorkPhotos } from '../../domain/certificate/certificatePhotos';
import { UserFacingError } from '../../domain/errors';
import { getById, type JobRecord } from '../../domain/job/jobRecord';
import { PHOTO_KIND_LABELS } from '../../domain/photo/photo';
import { yieldToUi } from '../../services/yieldToUi';
import type { AppThunk } from '../../store/createAppStore';
import { checkPhotoSeal } from '../../store/photoThunks';

/** Rejects unless every original that Verify will check matches its seal. */
export function assertPhotosAreIntact(
  record: JobRecord,
  certificateContent: CertificateContent,
): AppThunk {
  const checks = [
    ...listWorkPhotos(certificateContent).map(({ stamp }) => ({
      photoId: stamp.photoId,
      subject: `The original ${PHOTO_KIND_LABELS[stamp.kind]} photo`,
      recoveryMessage: 'Choose another pair, or restore a backup.',
    })),
    ...certificateContent.items.flatMap(({ content }) =>
      content.photos.map(({ stamp }) => ({
        photoId: stamp.photoId,
        subject: `The photo of change order ${content.number}`,
        recoveryMessage: 'Restore a backup, or void that change order and add it again.',
      })),
    ),
  ];
  return async (dispatch) => {
    for (const { photoId, subject, recoveryMessage } of checks) {
      await yieldToUi();
      const sealStatus = await dispatch(checkPhotoSeal(getById(record.photos, photoId)));
      if (sealStatus === 'intact') continue;
      const problem = sealStatus === 'altered' ? 'no longer matches its seal' : 'could not be read';
      throw new UserFacingError(`The original of photo ${photoId} is ${sealStatus}`, {
        userMessage: `${subject} ${problem}. ${recoveryMessage}`,
      });
    }
  };
}

/** Throws when any photo printed as a labelled box, because an issued PDF is never reprinted. */
export function assertPhotosArePrinted(unreadablePhotoIds: readonly string[]): void {
  if (unreadablePhotoIds.length === 0) return;
  throw new UserFacingError(`Photos ${unreadablePhotoIds.join(', ')} have no decodable copy`, {
    userMessage: 'The phone could not resize the photos. Close other apps, then try again.',
  });
}
