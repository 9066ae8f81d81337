import type * as SkiaPackage from '@shopify/react-native-skia';

/** The API object and the enums that it takes. Importing their values would load native code. */
type SkiaExportName =
  | 'Skia'
  | 'AlphaType'
  | 'ClipOp'
  | 'ColorType'
  | 'FilterMode'
  | 'ImageFormat'
  | 'MipmapMode'
  | 'PaintStyle'
  | 'StrokeCap'
  | 'StrokeJoin'
  | 'TextAlign';

export interface SkiaRuntime extends Pick<typeof SkiaPackage, SkiaExportName> {
  /** The file of the bundled font, Barlow Bold. It is shared, and never disposed. */
  fontData: SkiaPackage.SkData;
}

export type {
  SkCanvas,
  SkData,
  SkImage,
  SkPaint,
  SkParagraph,
  SkRect,
  SkSurface,
  SkTypefaceFontProvider,
} from '@shopify/react-native-skia';
