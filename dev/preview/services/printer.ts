import { UserFacingError } from '../../../src/domain/errors';
import type { Printer } from '../../../src/services/printer';
import { CHROMIUM_NOT_FOUND_STATUS, getPrintPath } from '../../server/printProtocol';
import { HtmlPreview } from './HtmlPreview';

export const printer: Printer = {
  async printPdf(html, paperSize) {
    const response = await fetch(getPrintPath(paperSize), { method: 'POST', body: html });
    if (response.status === CHROMIUM_NOT_FOUND_STATUS) {
      throw new UserFacingError(await response.text(), {
        userMessage:
          'The preview prints with Chromium, which was not found. ' +
          'Install it or set CHROMIUM_PATH, then restart the preview.',
      });
    }
    if (!response.ok) {
      throw new Error(`Printing failed with status ${response.status}: ${await response.text()}`);
    }
    return new Uint8Array(await response.arrayBuffer());
  },
  HtmlPreview,
};
