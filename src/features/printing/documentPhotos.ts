import type { Bytes } from '../../domain/bytes';
import type { Photo } from '../../domain/photo';
import type { Images } from '../../services/images';
import { yieldToUi } from '../../services/yieldToUi';
import { readEncryptedFile } from '../../storage/encryptedFiles';
import { createJpegDataUri } from '../../storage/ImageCache';
import { runWithTemporaryFile } from '../../storage/temporaryFiles';
import type { AppThunk } from '../../store/createAppStore';

const JPEG_QUALITY = 0.7;
const MIN_SIDE_PX = 120;

export interface PhotoBudget {
  maxSidePx: number;
  maxByteCount: number;
}

/** Shrinks the image until it fits. Pixel size is the only control that works on both platforms. */
async function resizeToBudget(
  images: Images,
  uri: string,
  { maxSidePx, maxByteCount }: PhotoBudget,
): Promise<Bytes> {
  const bytes = await images.resizeJpeg(uri, { maxSidePx, quality: JPEG_QUALITY });
  if (bytes.length <= maxByteCount || maxSidePx <= MIN_SIDE_PX) return bytes;
  const scale = 0.95 * Math.sqrt(maxByteCount / bytes.length);
  return resizeToBudget(images, uri, {
    maxSidePx: Math.max(MIN_SIDE_PX, Math.floor(maxSidePx * scale)),
    maxByteCount,
  });
}

/** Decrypts and resizes photos for a document, as data URIs by photo id. */
export function loadDocumentPhotos(
  photos: readonly Photo[],
  budget: PhotoBudget,
): AppThunk<Promise<Map<string, string>>> {
  return async (_dispatch, _getState, { services, storage }) => {
    const photoUris = new Map<string, string>();
    for (const photo of photos) {
      const bytes = await readEncryptedFile(storage.unlocked, photo.displayFilePath);
      const resizedBytes = await runWithTemporaryFile(
        services,
        { bytes, extension: 'jpg' },
        (uri) => resizeToBudget(services.images, uri, budget),
      );
      photoUris.set(photo.id, createJpegDataUri(services.codecs, resizedBytes));
      await yieldToUi();
    }
    return photoUris;
  };
}
