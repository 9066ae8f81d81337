import sharp from 'sharp';

import { openPdf } from './openPdf';

const POINTS_PER_INCH = 72;

/** PDF.js declares its canvas factory as `Object`. */
interface CanvasFactory {
  create: (
    width: number,
    height: number,
  ) => { canvas: HTMLCanvasElement; context: CanvasRenderingContext2D };
}

/** `pageNumber` counts from 1. */
export function renderPdfPageAsPng(
  pdfBytes: Uint8Array,
  pageNumber: number,
  dpi = 200,
): Promise<Buffer> {
  return openPdf(pdfBytes, async (pdf) => {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: dpi / POINTS_PER_INCH });
    const canvasFactory = pdf.canvasFactory as CanvasFactory;
    const { canvas, context } = canvasFactory.create(viewport.width, viewport.height);
    await page.render({ canvas, viewport }).promise;
    const { data, width, height } = context.getImageData(0, 0, canvas.width, canvas.height);
    return sharp(data, { raw: { width, height, channels: 4 } })
      .png()
      .toBuffer();
  });
}
