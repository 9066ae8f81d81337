import { Mutex, withTimeout } from 'es-toolkit';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { Bytes } from '../domain/bytes';
import { PAGE_MARGIN_PT, PAPER_DIMENSIONS, type PaperSize } from '../domain/pdf/paperSize';
import type { Printer } from '../services/printer';
import { deleteIfPresent } from './deleteIfPresent';
import { HtmlPreview } from './HtmlPreview';
import { printDirectory } from './temporaryFiles';

const MAX_ATTEMPT_COUNT = 3;
const BASE_TIMEOUT_MS = 15_000;
/** Five seconds for each megabyte of HTML. */
const TIMEOUT_MS_PER_CHARACTER = 0.005;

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

/**
 * expo-print fails or never settles when its web view is lost: to garbage collection on Android,
 * or to process termination. Each attempt gets a longer timeout, so that a slow phone finishes too.
 */
async function renderPdfWithRetries(
  html: string,
  paperSize: PaperSize,
  attemptNumber = 1,
): Promise<Bytes> {
  const timeoutMs = attemptNumber * (BASE_TIMEOUT_MS + html.length * TIMEOUT_MS_PER_CHARACTER);
  try {
    return await withTimeout(() => renderPdf(html, paperSize), timeoutMs);
  } catch (error) {
    // Android creates the file before rendering, and a failed call does not return its URI.
    deleteIfPresent(printDirectory);
    if (attemptNumber === MAX_ATTEMPT_COUNT) throw error;
    return renderPdfWithRetries(html, paperSize, attemptNumber + 1);
  }
}

export const printer: Printer = {
  async printPdf(html, paperSize) {
    await printMutex.acquire();
    try {
      return await renderPdfWithRetries(html, paperSize);
    } finally {
      printMutex.release();
    }
  },

  HtmlPreview,
};
