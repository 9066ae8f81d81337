import type { ComponentType } from 'react';

import type { Bytes } from '../domain/bytes';
import type { PaperSize } from '../domain/pdf/paperSize';

export interface HtmlPreviewProps {
  html: string;
  accessibilityLabel: string;
}

export interface Printer {
  /** Renders self-contained HTML whose `@page` rule sets `PAGE_MARGIN_PT`. Leaves no file behind. */
  printPdf: (html: string, paperSize: PaperSize) => Promise<Bytes>;
  /** Fills its parent with a scrollable view of `html`, with scripts and navigation disabled. */
  HtmlPreview: ComponentType<HtmlPreviewProps>;
}
