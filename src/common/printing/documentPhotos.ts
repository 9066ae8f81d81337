import { sumBy } from 'es-toolkit';

import type { Bytes } from '../../domain/bytes';
import { calculateBytesPerWeight } from '../../domain/pdf/pdfBudget';
import type { Services } from '../../services/Services';
import { reportProgress, type TaskMonitor } from '../../services/TaskMonitor';
import { readEncryptedFile } from '../../storage/encryptedFiles';
import type { StorageContext } from '../../storage/StorageContext';
import type { PhotoFiles, WeightedPhoto } from './PrintableDocument';
import { shrinkJpeg } from './shrinkJpeg';

/** Covers the fonts and pages of most documents. The real figure is known only after a print. */
const ESTIMATED_OVERHEAD_BYTE_COUNT = 250_000;

/** A budget up to this size is filled from the thumbnail, which is far cheaper to decode. */
const TYPICAL_THUMBNAIL_BYTE_COUNT = 50_000;

export interface LoadedPhoto extends WeightedPhoto {
  /** Upright. */
  jpegBytes: Bytes;
}

export function sumWeights(photos: readonly WeightedPhoto[]): number {
  return sumBy(photos, ({ weight }) => weight);
}

/** Lists the stored copies of `photo` in order of preference. */
function listSourcePaths(photo: PhotoFiles, isThumbnailEnough: boolean): string[] {
  return isThumbnailEnough
    ? [photo.thumbnailFilePath, photo.displayFilePath, photo.filePath]
    : [photo.displayFilePath, photo.filePath, photo.thumbnailFilePath];
}

async function loadJpeg(
  context: StorageContext,
  { photo, minSidePx }: WeightedPhoto,
  maxByteCount: number,
): Promise<Bytes | null> {
  const isThumbnailEnough = minSidePx === undefined && maxByteCount <= TYPICAL_THUMBNAIL_BYTE_COUNT;
  for (const path of listSourcePaths(photo, isThumbnailEnough)) {
    const bytes = await readEncryptedFile(context, path).catch(() => null);
    if (!bytes) continue;
    // An EXIF-rotated JPEG is embedded losslessly, at ten times its size.
    const isUpright = path !== photo.filePath;
    if (isUpright && bytes.length <= maxByteCount) return bytes;
    const shrunkBytes = await shrinkJpeg(context.services, bytes, { maxByteCount, minSidePx });
    if (shrunkBytes) return shrunkBytes;
  }
  return null;
}

/** Decrypts `photos` one at a time and sizes them for e-mail. One with no readable copy is left out. */
export async function loadDocumentPhotos(
  context: StorageContext,
  photos: readonly WeightedPhoto[],
  monitor: TaskMonitor,
): Promise<LoadedPhoto[]> {
  const bytesPerWeight = calculateBytesPerWeight(
    sumWeights(photos),
    ESTIMATED_OVERHEAD_BYTE_COUNT,
    'email',
  );
  const loadedPhotos: LoadedPhoto[] = [];
  for (const [index, photo] of photos.entries()) {
    await reportProgress(monitor, index / photos.length);
    const jpegBytes = await loadJpeg(context, photo, photo.weight * bytesPerWeight);
    if (jpegBytes) loadedPhotos.push({ ...photo, jpegBytes });
  }
  return loadedPhotos;
}

/** Shrinks those of `photos` that exceed their share, without reading storage again. */
export async function shrinkDocumentPhotos(
  services: Services,
  photos: readonly LoadedPhoto[],
  bytesPerWeight: number,
  monitor: TaskMonitor,
): Promise<LoadedPhoto[]> {
  const shrunkPhotos: LoadedPhoto[] = [];
  for (const [index, photo] of photos.entries()) {
    const { weight, minSidePx, jpegBytes } = photo;
    await reportProgress(monitor, index / photos.length);
    const maxByteCount = weight * bytesPerWeight;
    const shrunkBytes =
      jpegBytes.length > maxByteCount
        ? await shrinkJpeg(services, jpegBytes, { maxByteCount, minSidePx })
        : null;
    shrunkPhotos.push({ ...photo, jpegBytes: shrunkBytes ?? jpegBytes });
  }
  return shrunkPhotos;
}
