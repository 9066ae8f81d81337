import { parseQrText } from '../../domain/certificate/parseQrText';
import { UserFacingError } from '../../domain/errors';
import { translateMessage } from '../../domain/text/appTranslation';
import type { Services } from '../../services/Services';
import { deleteTemporaryFile } from '../../storage/temporaryFiles';
import type { VerificationSource } from './Verification';

/** Several times the largest PDF that the app prints. A picked file is read into memory whole. */
const MAX_PDF_BYTE_COUNT = 50_000_000;

/** Resolves null on cancel. */
export async function pickPdfSource(services: Services): Promise<VerificationSource | null> {
  const { filePicker, fileSystem } = services;
  const uri = await filePicker.pickFile('application/pdf');
  if (uri === null) return null;
  try {
    const byteCount = (await fileSystem.getFileSize(uri)) ?? 0;
    if (byteCount > MAX_PDF_BYTE_COUNT) {
      throw new UserFacingError(`byteCount ${byteCount} exceeds MAX_PDF_BYTE_COUNT`, {
        userMessage: translateMessage('This file is over 50 MB, so this app did not make it.'),
      });
    }
    return { kind: 'pdf', bytes: await fileSystem.readFile(uri) };
  } finally {
    await deleteTemporaryFile(services, uri);
  }
}

/** Resolves the certificate's QR in a picked image, which may show others too, or null on cancel. */
export async function pickScreenshotSource(services: Services): Promise<VerificationSource | null> {
  const [image] = await services.photoLibrary.pickPhotos(1);
  if (!image) return null;
  const texts = await services.qrReader
    .readQrTexts(image.uri)
    .finally(() => deleteTemporaryFile(services, image.uri));

  const text = texts.find((candidate) => parseQrText(candidate).status !== 'unrelated') ?? texts[0];
  if (text !== undefined) return { kind: 'qr', text };
  throw new UserFacingError('The picked image has no QR code', {
    userMessage: translateMessage(
      'No QR code was found. Zoom in on the code on page 1, then take another screenshot.',
    ),
  });
}
