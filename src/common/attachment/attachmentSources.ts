import { noop, withTimeout } from 'es-toolkit';
import type { AttachmentPayload } from '../../domain/approval/sealedAttachment';
import type { Bytes } from '../../domain/bytes';
import { UserFacingError } from '../../domain/errors';
import { translateMessage } from '../../domain/text/appTranslation';
import type { CameraHandle } from '../../services/camera';
import type { ResizeOptions } from '../../services/images';
import type { Services } from '../../services/Services';
import { deleteTemporaryFile } from '../../storage/temporaryFiles';

const CAPTURE_TIMEOUT_MS = 15_000;
/** About 230 dpi across a letter page, and a phone screenshot at nearly full size. */
const IMAGE_OPTIONS: ResizeOptions = { maxSidePx: 2560, quality: 0.85 };
const MAX_PDF_BYTE_COUNT = 25_000_000;
/** PDF readers look for the header within this many bytes. */
const PDF_HEADER_SEARCH_BYTE_COUNT = 1024;

/** A file that the user has chosen. It is only in memory until it is sealed. */
export interface UnsealedFile extends Pick<AttachmentPayload, 'mimeType'> {
  id: string;
  bytes: Bytes;
}

function createUnsealedFile(
  { crypto }: Services,
  mimeType: UnsealedFile['mimeType'],
  bytes: Bytes,
): UnsealedFile {
  return { id: crypto.randomUUID(), mimeType, bytes };
}

export async function capturePage(services: Services, camera: CameraHandle): Promise<UnsealedFile> {
  const pendingImage = camera.takePicture();
  try {
    const { uri } = await withTimeout(() => pendingImage, CAPTURE_TIMEOUT_MS);
    return createUnsealedFile(
      services,
      'image/jpeg',
      await services.images.resizeJpeg(uri, IMAGE_OPTIONS),
    );
  } finally {
    // The file can arrive after the timeout.
    void pendingImage.then(({ uri }) => deleteTemporaryFile(services, uri), noop);
  }
}

async function readPickedImage(services: Services, pickedUri: string): Promise<UnsealedFile> {
  const { uri } = await services.photoLibrary.convertToJpeg(pickedUri, IMAGE_OPTIONS);
  try {
    return createUnsealedFile(services, 'image/jpeg', await services.fileSystem.readFile(uri));
  } finally {
    await deleteTemporaryFile(services, uri);
  }
}

/** Resolves no file on cancel. */
export async function pickImages(services: Services, maxCount: number): Promise<UnsealedFile[]> {
  const pickedPhotos = await services.photoLibrary.pickPhotos(maxCount);
  try {
    const files: UnsealedFile[] = [];
    // In sequence, because each call decodes an image at full size.
    for (const { uri } of pickedPhotos) files.push(await readPickedImage(services, uri));
    return files;
  } finally {
    await Promise.all(pickedPhotos.map(({ uri }) => deleteTemporaryFile(services, uri)));
  }
}

async function readPdf({ fileSystem }: Services, uri: string): Promise<Bytes> {
  const byteCount = (await fileSystem.getFileSize(uri)) ?? 0;
  if (byteCount > MAX_PDF_BYTE_COUNT) {
    throw new UserFacingError(`byteCount ${byteCount} exceeds MAX_PDF_BYTE_COUNT`, {
      userMessage: translateMessage(
        'This PDF is over 25 MB. Attach a photo or screenshot of the signed page instead.',
      ),
    });
  }
  const bytes = await fileSystem.readFile(uri);
  if (!String.fromCharCode(...bytes.subarray(0, PDF_HEADER_SEARCH_BYTE_COUNT)).includes('%PDF-')) {
    throw new UserFacingError('The picked file has no PDF header', {
      userMessage: translateMessage('This file is not a PDF. Choose another one.'),
    });
  }
  return bytes;
}

/** Resolves one file, or none on cancel. */
export async function pickPdf(services: Services): Promise<UnsealedFile[]> {
  const uri = await services.filePicker.pickFile('application/pdf');
  if (uri === null) return [];
  try {
    return [createUnsealedFile(services, 'application/pdf', await readPdf(services, uri))];
  } finally {
    await deleteTemporaryFile(services, uri);
  }
}
