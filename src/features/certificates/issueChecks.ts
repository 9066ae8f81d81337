import type { CertificateContent } from '../../domain/certificate/certificate';
import { listWorkPhotos } from '../../domain/certificate/certificatePhotos';
import { UserFacingError } from '../../domain/errors';
import { getById, type JobRecord } from '../../domain/job/jobRecord';
import { PHOTO_NAMES } from '../../domain/photo/photo';
import { translateMessage } from '../../domain/text/appTranslation';
import { yieldToUi } from '../../services/yieldToUi';
import type { SealStatus } from '../../storage/photoOriginal';
import type { AppThunk } from '../../store/createAppStore';
import { checkPhotoSeal } from '../../store/photoThunks';

interface PhotoCheck {
  photoId: string;
  formatUserMessage: (sealStatus: SealStatus) => string;
}

function listPhotoChecks(content: CertificateContent): PhotoCheck[] {
  const workPhotoChecks = listWorkPhotos(content).map(({ stamp }): PhotoCheck => ({
    photoId: stamp.photoId,
    formatUserMessage: (sealStatus) =>
      translateMessage(
        '{sealStatus, select, altered {The original {photoName} no longer matches its seal.} other {The original {photoName} could not be read.}} Choose other photos, or restore a backup.',
        { sealStatus, photoName: translateMessage(PHOTO_NAMES[stamp.kind]) },
      ),
  }));
  const changeOrderChecks = content.items.flatMap(({ content: { number, photos } }) =>
    photos.map(({ stamp }): PhotoCheck => ({
      photoId: stamp.photoId,
      formatUserMessage: (sealStatus) =>
        translateMessage(
          '{sealStatus, select, altered {The photo of change order {number} no longer matches its seal.} other {The photo of change order {number} could not be read.}} Restore a backup, or void that change order and add it again.',
          { sealStatus, number },
        ),
    })),
  );
  return [...workPhotoChecks, ...changeOrderChecks];
}

/** Rejects unless every original that Verify will check matches its seal. */
export function assertPhotosAreIntact(record: JobRecord, content: CertificateContent): AppThunk {
  return async (dispatch) => {
    for (const { photoId, formatUserMessage } of listPhotoChecks(content)) {
      await yieldToUi();
      const sealStatus = await dispatch(checkPhotoSeal(getById(record.photos, photoId)));
      if (sealStatus === 'intact') continue;
      throw new UserFacingError(`The original of photo ${photoId} is ${sealStatus}`, {
        userMessage: formatUserMessage(sealStatus),
      });
    }
  };
}

/** Throws when any photo printed as a labelled box, because an issued PDF is never reprinted. */
export function assertPhotosArePrinted(unreadablePhotoIds: readonly string[]): void {
  if (unreadablePhotoIds.length === 0) return;
  throw new UserFacingError(`Photos ${unreadablePhotoIds.join(', ')} have no decodable copy`, {
    userMessage: translateMessage(
      'The phone could not resize the photos. Close other apps, then try again.',
    ),
  });
}
