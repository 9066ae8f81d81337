import type { ImageSize } from '../../domain/photo/photoGeometry';
import type { SkiaLoader } from '../../services/images';
import type { SkData, SkImage } from '../../services/skia';
import { type Bitmap, Canvas } from './Canvas';
import { SkiaScope } from './SkiaScope';
import { TextShaper } from './TextShaper';

export const RGBA_CHANNEL_COUNT = 4;

function convertToBitmap(skImage: SkImage): Bitmap {
  return { skImage, widthPx: skImage.width(), heightPx: skImage.height() };
}

/**
 * Creates canvases and bitmaps. This directory is the only caller of Skia, because the native
 * library has rules that CanvasKit, which runs in tests and in the preview, does not enforce.
 */
export class Graphics {
  private readonly textShaper: TextShaper;

  constructor(private readonly scope: SkiaScope) {
    this.textShaper = new TextShaper(scope);
  }

  /** `size` is in whole pixels. */
  createCanvas(size: ImageSize): Canvas {
    return new Canvas(this.scope, this.textShaper, size);
  }

  /** Decodes a JPEG or PNG and applies its EXIF orientation. Throws if `bytes` is not an image. */
  decodeBitmap(bytes: Uint8Array): Bitmap {
    const image = this.scope.runtime.Skia.Image.MakeImageFromEncoded(this.createData(bytes));
    return convertToBitmap(this.scope.addResource('MakeImageFromEncoded', image));
  }

  /** `rgbaPixels` has the layout that `Canvas.readRgbaPixels` returns. */
  createBitmap(rgbaPixels: Uint8Array, { widthPx, heightPx }: ImageSize): Bitmap {
    const { Skia, AlphaType, ColorType } = this.scope.runtime;
    const image = Skia.Image.MakeImage(
      {
        width: widthPx,
        height: heightPx,
        colorType: ColorType.RGBA_8888,
        alphaType: AlphaType.Unpremul,
      },
      this.createData(rgbaPixels),
      widthPx * RGBA_CHANNEL_COUNT,
    );
    return convertToBitmap(this.scope.addResource('MakeImage', image));
  }

  private createData(bytes: Uint8Array): SkData {
    // The native fromBytes reads the whole underlying buffer, whatever range `bytes` views.
    const wholeBytes = bytes.length === bytes.buffer.byteLength ? bytes : new Uint8Array(bytes);
    return this.scope.addResource(
      'Data.fromBytes',
      this.scope.runtime.Skia.Data.fromBytes(wholeBytes),
    );
  }
}

/**
 * Runs `drawImage`, then releases every canvas and bitmap that it created. Each drawing call blocks
 * the JavaScript thread, so draw one image at a time and yield between images.
 */
export async function withGraphics<Result>(
  images: SkiaLoader,
  drawImage: (graphics: Graphics) => Result | Promise<Result>,
): Promise<Result> {
  const scope = new SkiaScope(await images.loadSkia());
  try {
    return await drawImage(new Graphics(scope));
  } finally {
    scope.disposeResources();
  }
}
