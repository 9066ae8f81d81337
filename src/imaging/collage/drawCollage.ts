import { COLLAGE_LABEL_HEIGHT_PX, type CollageLayout } from '../../domain/photo/collageLayout';
import { createCenteredRect, getCenter, type Rect } from '../../domain/photo/planeGeometry';
import { yieldToUi } from '../../services/yieldToUi';
import { drawFramedPhoto, type FramedPhoto } from '../framedPhoto';
import type { Bitmap, Canvas } from '../graphics/Canvas';
import type { Graphics } from '../graphics/Graphics';
import type { TextOptions } from '../graphics/TextShaper';

const COLORS = { dark: '#14171A', darkRaised: '#2B3036', light: '#FFFFFF' };
const PADDING_PX = 28;
/** The text of a narrower label shrinks with it. */
const FULL_SIZE_LABEL_WIDTH_PX = 520;
const LABEL_FONT_SIZE_PX = 48;
const DETAIL_FONT_SIZE_PX = 34;
const NAME_FONT_SIZE_PX = 80;
const LONG_NAME_FONT_SIZE_PX = 54;
const MAX_LOGO_SIZE = { widthPx: 280, heightPx: 132 };
const LOGO_PADDING_PX = 16;

export interface CollagePanel extends FramedPhoto {
  label: string;
  /** The date of the photo, or that it was imported. */
  detail: string;
}

/** All that the image shows of the contractor. */
export interface CollageBranding {
  businessName: string;
  /** May be empty. */
  tradeName: string;
  /** The background of the After label, and the color of the text on it. */
  accentColor: string;
  accentTextColor: string;
  logoBytes?: Uint8Array;
}

export interface CollageContent {
  before: CollagePanel;
  after: CollagePanel;
  branding: CollageBranding;
}

function drawLabel(
  canvas: Canvas,
  panel: CollagePanel,
  photoRect: Rect,
  { color, backgroundColor }: Record<'color' | 'backgroundColor', string>,
): void {
  const heightPx = COLLAGE_LABEL_HEIGHT_PX;
  const topPx = photoRect.yPx - heightPx;
  function drawLine(text: string, fontSizePx: number, align: TextOptions['align']): void {
    const options = {
      color,
      fontSizePx,
      align,
      maxWidthPx: photoRect.widthPx - 2 * PADDING_PX,
      maxLineCount: 1,
    };
    const yPx = topPx + (heightPx - canvas.measureText(text, options).heightPx) / 2;
    canvas.drawText(text, { ...options, xPx: photoRect.xPx + PADDING_PX, yPx });
  }
  const fontScale = Math.min(1, photoRect.widthPx / FULL_SIZE_LABEL_WIDTH_PX);
  canvas.fillRect({ ...photoRect, yPx: topPx, heightPx }, backgroundColor);
  drawLine(panel.label.toUpperCase(), LABEL_FONT_SIZE_PX * fontScale, 'left');
  drawLine(panel.detail, DETAIL_FONT_SIZE_PX * fontScale, 'right');
}

/** Fills `rect` with the middle of the photo's crop. */
function drawPhoto(graphics: Graphics, canvas: Canvas, photo: FramedPhoto, rect: Rect): void {
  const { crop } = photo.framing;
  const scale = Math.max(rect.widthPx / crop.widthPx, rect.heightPx / crop.heightPx);
  const destination = createCenteredRect(getCenter(rect), crop, scale);
  canvas.drawClipped(rect, () => drawFramedPhoto(graphics, canvas, photo, destination));
}

/** Draws `logo` on white, as on paper, at the left of `footer`. Returns the rest of `footer`. */
function drawLogo(canvas: Canvas, logo: Bitmap, footer: Rect): Rect {
  const scale = Math.min(
    MAX_LOGO_SIZE.widthPx / logo.widthPx,
    MAX_LOGO_SIZE.heightPx / logo.heightPx,
  );
  const backgroundSize = {
    widthPx: logo.widthPx * scale + 2 * LOGO_PADDING_PX,
    heightPx: logo.heightPx * scale + 2 * LOGO_PADDING_PX,
  };
  const center = getCenter({ ...footer, xPx: PADDING_PX, widthPx: backgroundSize.widthPx });
  canvas.fillRect(createCenteredRect(center, backgroundSize, 1), COLORS.light);
  canvas.drawBitmap(logo, createCenteredRect(center, logo, scale));
  const xPx = PADDING_PX + backgroundSize.widthPx;
  return { ...footer, xPx, widthPx: footer.widthPx - xPx };
}

function drawBranding(
  canvas: Canvas,
  { businessName, tradeName, logoBytes }: CollageBranding,
  footer: Rect,
): void {
  const box = {
    xPx: footer.xPx + PADDING_PX,
    maxWidthPx: footer.widthPx - 2 * PADDING_PX,
    align: logoBytes ? 'left' : 'center',
    color: COLORS.light,
  } as const;
  const fullSizeName = canvas.measureText(businessName, { ...box, fontSizePx: NAME_FONT_SIZE_PX });
  const isOneLine = fullSizeName.heightPx < 2 * NAME_FONT_SIZE_PX;
  const nameOptions = {
    ...box,
    fontSizePx: isOneLine ? NAME_FONT_SIZE_PX : LONG_NAME_FONT_SIZE_PX,
    maxLineCount: 2,
  };
  const tradeOptions = { ...box, fontSizePx: DETAIL_FONT_SIZE_PX, maxLineCount: 1 };
  const nameHeightPx = canvas.measureText(businessName, nameOptions).heightPx;
  const tradeHeightPx = tradeName ? canvas.measureText(tradeName, tradeOptions).heightPx : 0;
  const yPx = footer.yPx + (footer.heightPx - nameHeightPx - tradeHeightPx) / 2;
  canvas.drawText(businessName, { ...nameOptions, yPx });
  canvas.drawText(tradeName.toUpperCase(), { ...tradeOptions, yPx: yPx + nameHeightPx });
}

export async function drawCollage(
  graphics: Graphics,
  layout: CollageLayout,
  { before, after, branding }: CollageContent,
): Promise<Canvas> {
  const canvas = graphics.createCanvas(layout);
  canvas.fillRect(canvas.bounds, COLORS.dark);
  drawLabel(canvas, before, layout.before, {
    color: COLORS.light,
    backgroundColor: COLORS.darkRaised,
  });
  drawLabel(canvas, after, layout.after, {
    color: branding.accentTextColor,
    backgroundColor: branding.accentColor,
  });
  const logo = branding.logoBytes && graphics.decodeBitmap(branding.logoBytes);
  drawBranding(canvas, branding, logo ? drawLogo(canvas, logo, layout.footer) : layout.footer);
  await yieldToUi();
  drawPhoto(graphics, canvas, before, layout.before);
  await yieldToUi();
  drawPhoto(graphics, canvas, after, layout.after);
  return canvas;
}
