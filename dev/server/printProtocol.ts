import type { PaperSize } from '../../src/domain/pdf/paperSize';

export const CHROMIUM_NOT_FOUND_STATUS = 503;

/** A POST of HTML to this path is answered with a PDF. */
export function getPrintPath(paperSize: PaperSize): string {
  return `/_preview/print/${paperSize}`;
}
