import { chromium } from '@playwright/test';

import type { Bytes } from '../../src/domain/bytes';
import type { PaperSize } from '../../src/domain/pdf/paperSize';
import { getChromiumLaunchOptions } from './chromium';
import { viewAsBytes } from './nodeCodecs';

/** WebKit lays a Letter page out 765 CSS px wide, where Chromium and Android use 816. */
export const IOS_PRINT_SCALE = 16 / 15;

export interface PrintOptions {
  /** 1 reproduces the Android print geometry, and `IOS_PRINT_SCALE` the iOS one. */
  scale?: number;
}

/** Prints self-contained HTML as Android does, with scripts and network off. */
export async function printPdf(
  html: string,
  paperSize: PaperSize,
  { scale = 1 }: PrintOptions = {},
): Promise<Bytes> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return viewAsBytes(await page.pdf({ format: paperSize, scale, printBackground: true }));
  } finally {
    await browser.close();
  }
}
