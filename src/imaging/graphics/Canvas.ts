import type { Bytes } from '../../domain/bytes';
import type { ImageSize } from '../../domain/photo/photoGeometry';
import {
  createRectMatrix,
  getBounds,
  type Matrix3,
  type Rect,
} from '../../domain/photo/planeGeometry';
import type { SkCanvas, SkImage, SkPaint, SkRect, SkSurface } from '../../services/skia';
import type { SkiaScope } from './SkiaScope';
import type { TextOptions, TextShaper } from './TextShaper';

/** An upright image that can be drawn until its `withGraphics` call ends. */
export interface Bitmap extends ImageSize {
  skImage: SkImage;
}

export interface StrokeOptions {
  color: string;
  widthPx: number;
}

function convertToSkRect({ xPx, yPx, widthPx, heightPx }: Rect): SkRect {
  return { x: xPx, y: yPx, width: widthPx, height: heightPx };
}

/** An offscreen surface, transparent at first. Colors are CSS strings. */
export class Canvas {
  readonly bounds: Rect;
  private readonly surface: SkSurface;
  private readonly skCanvas: SkCanvas;

  constructor(
    private readonly scope: SkiaScope,
    private readonly textShaper: TextShaper,
    { widthPx, heightPx }: ImageSize,
  ) {
    this.bounds = { xPx: 0, yPx: 0, widthPx, heightPx };
    this.surface = scope.addResource(
      'Surface.Make',
      scope.runtime.Skia.Surface.Make(widthPx, heightPx),
    );
    this.skCanvas = this.surface.getCanvas();
  }

  /** Scales the whole of `bitmap` to fill `destination`. */
  drawBitmap(bitmap: Bitmap, destination: Rect): void {
    const { FilterMode, MipmapMode } = this.scope.runtime;
    // drawImageRectOptions ignores MipmapMode, which gives moiré on tiles and shingles.
    this.drawTransformed(createRectMatrix(getBounds(bitmap), destination), () =>
      this.skCanvas.drawImageOptions(bitmap.skImage, 0, 0, FilterMode.Linear, MipmapMode.Nearest),
    );
  }

  fillRect(rect: Rect, color: string): void {
    this.skCanvas.drawRect(convertToSkRect(rect), this.createPaint(color));
  }

  /** `pathData` is the `d` attribute of an SVG path. */
  fillPath(pathData: string, color: string): void {
    this.drawPath(pathData, this.createPaint(color));
  }

  /** Strokes SVG path data with round caps and joins. */
  strokePath(pathData: string, { color, widthPx }: StrokeOptions): void {
    const { PaintStyle, StrokeCap, StrokeJoin } = this.scope.runtime;
    const paint = this.createPaint(color);
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(widthPx);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
    this.drawPath(pathData, paint);
  }

  /** Returns the width of the longest line and the height of all lines. */
  measureText(text: string, options: TextOptions): ImageSize {
    const paragraph = this.textShaper.layOutText(text, options);
    // The longest line of an empty paragraph is negative.
    return { widthPx: Math.max(0, paragraph.getLongestLine()), heightPx: paragraph.getHeight() };
  }

  /** `xPx` and `yPx` are the top left corner of the text box. */
  drawText(text: string, options: TextOptions & Pick<Rect, 'xPx' | 'yPx'>): void {
    this.textShaper.layOutText(text, options).paint(this.skCanvas, options.xPx, options.yPx);
  }

  /** Discards whatever `drawContent` draws outside `rect`. */
  drawClipped(rect: Rect, drawContent: () => void): void {
    this.skCanvas.save();
    this.skCanvas.clipRect(convertToSkRect(rect), this.scope.runtime.ClipOp.Intersect, false);
    drawContent();
    this.skCanvas.restore();
  }

  /** Maps the coordinates that `drawContent` uses through `matrix`, which may have perspective. */
  drawTransformed(matrix: Matrix3, drawContent: () => void): void {
    this.skCanvas.save();
    this.skCanvas.concat([...matrix]);
    drawContent();
    this.skCanvas.restore();
  }

  /** Returns red, green, blue and alpha bytes, row by row. */
  readRgbaPixels(): Uint8Array {
    const { AlphaType, ColorType } = this.scope.runtime;
    // On a phone, an image's own readPixels uses the platform's channel order and a GPU context.
    const pixels = this.skCanvas.readPixels(0, 0, {
      width: this.bounds.widthPx,
      height: this.bounds.heightPx,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Unpremul,
    });
    if (!pixels) throw new Error("Skia's readPixels returned null");
    return pixels as Uint8Array;
  }

  /** `quality` is 0 to 1. The file has no EXIF data. */
  encodeJpeg(quality: number): Bytes {
    return this.encodeImage('JPEG', quality);
  }

  encodePng(): Bytes {
    return this.encodeImage('PNG', 1);
  }

  private encodeImage(formatName: 'JPEG' | 'PNG', quality: number): Bytes {
    const snapshot = this.scope.addResource('makeImageSnapshot', this.surface.makeImageSnapshot());
    const format = this.scope.runtime.ImageFormat[formatName];
    // The native encoder returns null on failure, although its type does not say so.
    const bytes = snapshot.encodeToBytes(format, Math.round(quality * 100)) as Bytes | null;
    if (!bytes) throw new Error(`Skia's encodeToBytes returned null for ${formatName}`);
    return bytes;
  }

  private createPaint(color: string): SkPaint {
    const { Skia } = this.scope.runtime;
    const paint = this.scope.addResource('Paint', Skia.Paint());
    paint.setColor(Skia.Color(color));
    return paint;
  }

  private drawPath(pathData: string, paint: SkPaint): void {
    const path = this.scope.runtime.Skia.Path.MakeFromSVGString(pathData);
    this.skCanvas.drawPath(this.scope.addResource('MakeFromSVGString', path), paint);
  }
}
