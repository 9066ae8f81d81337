import type { Bytes } from '../../../domain/bytes';
import { renderLogo } from '../../../imaging/renderLogo';
import type { ResizeOptions } from '../../../services/images';
import type { Services } from '../../../services/Services';

const PNG_SIGNATURE = 0x89504e47;
const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;
const PNG_HEADER_BYTE_COUNT = 24;

/** Skia decodes at full size, which takes 4 bytes a pixel. */
const MAX_PNG_PIXEL_COUNT = 25_000_000;

const JPEG_OPTIONS: ResizeOptions = { maxSidePx: 1200, quality: 1 };

function isDecodablePng(bytes: Bytes): boolean {
  if (bytes.length < PNG_HEADER_BYTE_COUNT) return false;
  const header = new DataView(bytes.buffer, bytes.byteOffset, PNG_HEADER_BYTE_COUNT);
  const pixelCount = header.getUint32(PNG_WIDTH_OFFSET) * header.getUint32(PNG_HEIGHT_OFFSET);
  return header.getUint32(0) === PNG_SIGNATURE && pixelCount <= MAX_PNG_PIXEL_COUNT;
}

/** A PNG is read as it is, for its transparency. The platform converts any other format. */
async function readImage({ fileSystem, photoLibrary }: Services, uri: string): Promise<Bytes> {
  const bytes = await fileSystem.readFile(uri);
  if (isDecodablePng(bytes)) return bytes;
  const jpeg = await photoLibrary.convertToJpeg(uri, JPEG_OPTIONS);
  try {
    return await fileSystem.readFile(jpeg.uri);
  } finally {
    await fileSystem.deleteFile(jpeg.uri);
  }
}

/** Resolves the picked image as a value for `logoPngBase64`, or null on cancel. */
export async function pickLogo(services: Services): Promise<string | null> {
  const [pickedPhoto] = await services.photoLibrary.pickPhotos(1);
  if (!pickedPhoto) return null;
  try {
    const pngBytes = await renderLogo(services.images, await readImage(services, pickedPhoto.uri));
    return services.codecs.convertToText(pngBytes, 'base64');
  } finally {
    await services.fileSystem.deleteFile(pickedPhoto.uri);
  }
}
