import type { ExifTags } from '../domain/photo/importedFile';
import type { CapturedImage } from './camera';
import type { ResizeOptions } from './images';

export interface PickedPhoto {
  /** A plaintext copy that the caller must delete. It can have any format, or be no image at all. */
  uri: string;
  fileName: string;
  exif: ExifTags;
}

/** The system's photo picker, which needs no permission. */
export interface PhotoLibrary {
  /** Resolves at most `maxPhotoCount` photos, or none on cancel. */
  pickPhotos: (maxPhotoCount: number) => Promise<PickedPhoto[]>;
  /** Resolves, once, what was picked after Android destroyed the activity that called `pickPhotos`. */
  takePendingPhotos: () => Promise<PickedPhoto[]>;
  /**
   * Writes a JPEG copy of a picked file, which the caller must delete. The copy is upright, never
   * enlarged, white where the file is transparent, and has none of its metadata. Rejects when the
   * file cannot be decoded.
   */
  convertToJpeg: (uri: string, options: ResizeOptions) => Promise<CapturedImage>;
}
