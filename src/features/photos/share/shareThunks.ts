import type { Bytes } from '../../../domain/bytes';
import { UserFacingError } from '../../../domain/errors';
import { type Photo, PHOTO_NAMES } from '../../../domain/photo/photo';
import { formatCaptureTime } from '../../../domain/photo/photoText';
import {
  buildSharedPhotoContent,
  createSharedPhotoFileName,
  type SharedPhotoOptions,
} from '../../../domain/photo/sharedPhoto';
import { translateMessage } from '../../../domain/text/appTranslation';
import { withGraphics } from '../../../imaging/graphics/Graphics';
import { drawSharedPhoto } from '../../../imaging/sharedPhoto/drawSharedPhoto';
import type { Attachment } from '../../../services/sharing';
import { reportProgress, type TaskMonitor } from '../../../services/TaskMonitor';
import { deleteTemporaryFile } from '../../../storage/temporaryFiles';
import { writeAttachment } from '../../../store/attachmentThunks';
import type { AppThunk } from '../../../store/createAppStore';
import { readPhotoCopy } from '../../../store/imageThunks';

/** Draws the JPEG that is shared for `photo`, from its 2048 px copy. */
export function renderSharedPhoto(
  photo: Photo,
  options: SharedPhotoOptions,
): AppThunk<Promise<Bytes>> {
  return async (dispatch, _getState, { services }) => {
    const photoBytes = await dispatch(readPhotoCopy(photo.displayFilePath));
    const content = buildSharedPhotoContent(photo, options);
    return withGraphics(services.images, (graphics) =>
      drawSharedPhoto(graphics, photoBytes, content),
    );
  };
}

/** Draws `photos` one at a time, then opens one share sheet with all of them. */
export function sharePhotos(
  photos: readonly Photo[],
  options: SharedPhotoOptions,
  monitor: TaskMonitor = {},
): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const attachments: Attachment[] = [];
    try {
      for (const [index, photo] of photos.entries()) {
        await reportProgress(monitor, index / photos.length);
        const bytes = await dispatch(renderSharedPhoto(photo, options)).catch((cause: unknown) => {
          throw createRenderError(photo, options.locale, cause);
        });
        const fileName = createSharedPhotoFileName(photo.stamp, index, options.locale);
        attachments.push(
          await dispatch(writeAttachment({ fileName, mimeType: 'image/jpeg', bytes })),
        );
      }
      await reportProgress(monitor, 1);
    } catch (error) {
      await Promise.all(attachments.map(({ uri }) => deleteTemporaryFile(services, uri)));
      throw error;
    }
    await services.sharing.shareImages(attachments);
  };
}

function createRenderError({ id, stamp }: Photo, locale: string, cause: unknown): UserFacingError {
  return new UserFacingError(`Photo ${id} could not be drawn`, {
    cause,
    userMessage: translateMessage(
      'Nothing was shared, because this photo could not be read: {name}, {time}.',
      {
        name: translateMessage(PHOTO_NAMES[stamp.kind]),
        time: formatCaptureTime(stamp, locale),
      },
    ),
  });
}
