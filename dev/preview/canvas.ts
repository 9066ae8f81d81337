import type { Bytes } from '../../src/domain/bytes';

/** The browser applies the image's EXIF orientation. */
export async function loadImage(url: string): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = url;
  await image.decode();
  return image;
}

export function createCanvasContext(
  widthPx: number,
  heightPx: number,
): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(widthPx, heightPx).getContext('2d', {
    willReadFrequently: true,
  });
  if (!context) throw new Error(`Cannot create a canvas of ${widthPx} x ${heightPx} px`);
  context.imageSmoothingQuality = 'high';
  return context;
}

export async function encodeJpeg(
  image: CanvasImageSource,
  options: { widthPx: number; heightPx: number; quality: number },
): Promise<Bytes> {
  const { widthPx, heightPx, quality } = options;
  const context = createCanvasContext(widthPx, heightPx);
  context.fillStyle = 'white';
  context.fillRect(0, 0, widthPx, heightPx);
  context.drawImage(image, 0, 0, widthPx, heightPx);
  const jpeg = await context.canvas.convertToBlob({ type: 'image/jpeg', quality });
  return new Uint8Array(await jpeg.arrayBuffer());
}
