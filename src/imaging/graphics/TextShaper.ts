import type { SkParagraph, SkTypefaceFontProvider } from '../../services/skia';
import type { SkiaScope } from './SkiaScope';

const FONT_FAMILY = 'Barlow';

export interface TextOptions {
  fontSizePx: number;
  /** A CSS color. */
  color: string;
  /** Lines wrap at this width, and are aligned within it. */
  maxWidthPx: number;
  align?: 'left' | 'center' | 'right';
  /** Longer text ends in an ellipsis. The default is no limit. */
  maxLineCount?: number;
}

/** Lays text out in the bundled font. Only a phone has system fonts for other scripts. */
export class TextShaper {
  private fontProvider: SkTypefaceFontProvider | null = null;

  constructor(private readonly scope: SkiaScope) {}

  layOutText(text: string, options: TextOptions): SkParagraph {
    const { fontSizePx, color, maxWidthPx, align = 'left', maxLineCount } = options;
    const { Skia, TextAlign } = this.scope.runtime;
    const textAlign = { left: TextAlign.Left, center: TextAlign.Center, right: TextAlign.Right }[
      align
    ];
    // The native parser throws on a property that is present and undefined.
    const truncation = maxLineCount === undefined ? {} : { maxLines: maxLineCount, ellipsis: '…' };
    this.fontProvider ??= this.createFontProvider();
    // The native builder has no dispose method, although its type declares one.
    const builder = Skia.ParagraphBuilder.Make({ textAlign, ...truncation }, this.fontProvider)
      .pushStyle({ fontFamilies: [FONT_FAMILY], fontSize: fontSizePx, color: Skia.Color(color) })
      .addText(text);
    const paragraph = this.scope.addResource('ParagraphBuilder.build', builder.build());
    paragraph.layout(maxWidthPx);
    return paragraph;
  }

  private createFontProvider(): SkTypefaceFontProvider {
    const { Skia, fontData } = this.scope.runtime;
    const typeface = this.scope.addResource(
      'MakeFreeTypeFaceFromData',
      Skia.Typeface.MakeFreeTypeFaceFromData(fontData),
    );
    const provider = this.scope.addResource(
      'TypefaceFontProvider.Make',
      Skia.TypefaceFontProvider.Make(),
    );
    provider.registerFont(typeface, FONT_FAMILY);
    return provider;
  }
}
