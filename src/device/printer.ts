import { Mutex, withTimeout } from 'es-toolkit';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { Bytes } from '../domain/bytes';
import { PAGE_MARGIN_PT, PAPER_DIMENSIONS, type PaperSize } from '../domain/pdf/paperSize';
import type { Printer } from '../services/printer';
import { deleteIfPresent } from './deleteIfPresent';
import { HtmlPreview } from './HtmlPreview';
import { printDirectory } from './temporaryFiles';

/** expo-print never settles when its web view's process is terminated. */
const PRINT_TIMEOUT_MS = 120_000;

/** Concurrent calls to expo-print can hang on Android. */
const printMutex = new Mutex();

async function renderPdf(html: string, paperSize: PaperSize): Promise<Bytes> {
  const { widthPt, heightPt } = PAPER_DIMENSIONS[paperSize];
  const { uri } = await printToFileAsync({
    html,
    width: widthPt,
    height: heightPt,
    // iOS only. Android takes its margins from the document's `@page` rule.
    margins: {
      top: PAGE_MARGIN_PT,
      right: PAGE_MARGIN_PT,
      bottom: PAGE_MARGIN_PT,
      left: PAGE_MARGIN_PT,
    },
    // Without it, Android applies the system font scale to the document.
    textZoom: 100,
  });
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    deleteIfPresent(file);
  }
}

export const printer: Printer = {
  async printPdf(html, paperSize) {
    await printMutex.acquire();
    try {
      return await withTimeout(() => renderPdf(html, paperSize), PRINT_TIMEOUT_MS);
    } catch (error) {
      // Android creates the file before rendering, and a failed call does not return its URI.
      deleteIfPresent(printDirectory);
      throw error;
    } finally {
      printMutex.release();
    }
  },

  HtmlPreview,
};
