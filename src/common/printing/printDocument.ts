import { difference, sumBy } from 'es-toolkit';

import { sealPdf } from '../../crypto/pdfSeal';
import type { Bytes } from '../../domain/bytes';
import { getUserMessage, UserFacingError } from '../../domain/errors';
import type { PaperSize } from '../../domain/pdf/paperSize';
import {
  calculateBytesPerWeight,
  canPhotosFit,
  type Channel,
  isWithinLimit,
} from '../../domain/pdf/pdfBudget';
import { translateMessage } from '../../domain/text/appTranslation';
import type { Printer } from '../../services/printer';
import { createStageMonitor, reportProgress, type TaskMonitor } from '../../services/TaskMonitor';
import type { AppThunk } from '../../store/createAppStore';
import { selectProfile } from '../../store/sessionSlice';
import { shrinkDocumentPhotos, sumWeights } from './documentPhotos';
import type { PrintableDocument } from './PrintableDocument';
import { type DocumentFiles, loadDocumentFiles, renderDocument } from './renderDocument';

export interface PrintedDocument {
  /** Each is within its channel's limit, unless the document is too long for that. */
  pdfBytes: Record<Channel, Bytes>;
  /** The HTML of the e-mail copy. */
  html: string;
  /** These print as labelled boxes. */
  unreadablePhotoIds: string[];
}

interface PrintedCopy {
  files: DocumentFiles;
  html: string;
  pdfBytes: Bytes;
  /** The share of `pdfBytes` that is appended pages. */
  appendedByteCount: number;
}

async function printHtml(printer: Printer, html: string, paperSize: PaperSize): Promise<Bytes> {
  try {
    return await printer.printPdf(html, paperSize);
  } catch (cause) {
    throw new UserFacingError(`Printing html of length ${html.length} failed`, {
      cause,
      userMessage: getUserMessage(
        cause,
        translateMessage('The phone could not create the PDF. Close other apps, then try again.'),
      ),
    });
  }
}

/** Every PDF that the app sends is printed and sealed here. */
function printCopy(
  printable: PrintableDocument,
  files: DocumentFiles,
): AppThunk<Promise<PrintedCopy>> {
  return async (dispatch, getState, { services, storage }) => {
    const html = dispatch(renderDocument(printable, files));
    const { paperSize } = printable.printFormat ?? selectProfile(getState());
    const printedBytes = await printHtml(services.printer, html, paperSize);
    const unsealedBytes = (await files.appendedPages?.appendToPdf(printedBytes)) ?? printedBytes;
    const { signingKey } = storage.unlocked;
    const pdfBytes = await sealPdf(services, signingKey, unsealedBytes, printable.summary);
    return { files, html, pdfBytes, appendedByteCount: unsealedBytes.length - printedBytes.length };
  };
}

/** Reprints an oversized `copy`, giving its photos the bytes that its measured overhead leaves. */
function fitCopyToLimit(
  printable: PrintableDocument,
  copy: PrintedCopy,
  channel: Channel,
  monitor: TaskMonitor,
): AppThunk<Promise<PrintedCopy>> {
  return async (dispatch, _getState, { services }) => {
    const { files, pdfBytes, appendedByteCount } = copy;
    const { photos } = files;
    const totalWeight = sumWeights(photos);
    const canShrink = photos.length > 0 && canPhotosFit(totalWeight, appendedByteCount, channel);
    if (isWithinLimit(pdfBytes.length, channel) || !canShrink) return copy;

    const overheadByteCount = pdfBytes.length - sumBy(photos, ({ jpegBytes }) => jpegBytes.length);
    const bytesPerWeight = calculateBytesPerWeight(totalWeight, overheadByteCount, channel);
    const shrunkPhotos = await shrinkDocumentPhotos(services, photos, bytesPerWeight, monitor);
    await reportProgress(monitor, 1);
    return dispatch(printCopy(printable, { ...files, photos: shrunkPhotos }));
  };
}

/** Prints a sealed copy for e-mail and one for a text message. Each photo is decrypted once. */
export function printDocument(
  printable: PrintableDocument,
  monitor: TaskMonitor = {},
): AppThunk<Promise<PrintedDocument>> {
  return async (dispatch, _getState, { storage }) => {
    const loadMonitor = createStageMonitor(monitor, 0, 0.6);
    const emailMonitor = createStageMonitor(monitor, 0.7, 0.8);
    const textMonitor = createStageMonitor(monitor, 0.8, 0.95);

    const files = await loadDocumentFiles(storage.unlocked, printable, loadMonitor);
    await reportProgress(loadMonitor, 1);
    const firstCopy = await dispatch(printCopy(printable, files));
    const emailCopy = await dispatch(fitCopyToLimit(printable, firstCopy, 'email', emailMonitor));
    const textCopy = await dispatch(fitCopyToLimit(printable, emailCopy, 'text', textMonitor));
    await reportProgress(monitor, 1);
    return {
      pdfBytes: { email: emailCopy.pdfBytes, text: textCopy.pdfBytes },
      html: emailCopy.html,
      unreadablePhotoIds: difference(
        printable.photos.map(({ photo }) => photo.id),
        files.photos.map(({ photo }) => photo.id),
      ),
    };
  };
}
