import { clamp, round, sumBy } from 'es-toolkit';
import { type Markup, MARKUP_COLORS, type MarkupPoint, type MarkupShape } from './markup';
import type { ImageSize } from './photoGeometry';

const LONG_SIDE = 1000;
const STROKE_WIDTH = 11;
/** A dark edge keeps a stroke visible on a surface of its own color. */
const OUTLINE_WIDTH = 17;
const OUTLINE_COLOR = '#14171A';
const ARROWHEAD_LENGTH = 60;
const ARROWHEAD_ANGLE_RAD = 0.5;
const FONT_SIZE = 44;
const LINE_HEIGHT = 54;
const BASELINE_OFFSET = 42;
const LABEL_PADDING = 12;
const MAX_LINE_WIDTH = 700;
const NARROW_CHARACTER_PATTERN = /[ !'(),./:;Iijlftr-]/;
const WIDE_CHARACTER_PATTERN = /[%@MWmw]|[^ -ÿ]/;

/** Drawn with no fill, and with round caps and joins. */
export interface MarkupStroke {
  /** SVG path data. */
  pathData: string;
  color: string;
  width: number;
}

/** A filled rectangle behind lines of bold text. Each line is centered on `centerX`. */
export interface MarkupLabel {
  box: { x: number; y: number; width: number; height: number };
  boxColor: string;
  textColor: string;
  fontSize: number;
  centerX: number;
  lines: { text: string; baselineY: number }[];
}

/** The size of a photo in markup units. */
export interface MarkupSize {
  width: number;
  height: number;
}

/** What the screen, the PDFs and shared images draw: the strokes in order, then the labels. */
export interface MarkupGeometry extends MarkupSize {
  strokes: MarkupStroke[];
  labels: MarkupLabel[];
}

export function calculateMarkupSize({ widthPx, heightPx }: ImageSize): MarkupSize {
  const scale = LONG_SIDE / Math.max(widthPx, heightPx);
  return { width: round(widthPx * scale, 1), height: round(heightPx * scale, 1) };
}

function formatPoint({ x, y }: MarkupPoint): string {
  return `${Math.round(x)} ${Math.round(y)}`;
}

function createArrowPath(tail: MarkupPoint, tip: MarkupPoint): string {
  const shaftAngleRad = Math.atan2(tail.y - tip.y, tail.x - tip.x);
  const headLength = Math.min(ARROWHEAD_LENGTH, Math.hypot(tail.x - tip.x, tail.y - tip.y) / 2);
  const headEnds = [-ARROWHEAD_ANGLE_RAD, ARROWHEAD_ANGLE_RAD].map((offsetRad) => ({
    x: tip.x + headLength * Math.cos(shaftAngleRad + offsetRad),
    y: tip.y + headLength * Math.sin(shaftAngleRad + offsetRad),
  }));
  return [tail, ...headEnds].map((end) => `M${formatPoint(end)}L${formatPoint(tip)}`).join('');
}

function createEllipsePath(corner: MarkupPoint, oppositeCorner: MarkupPoint): string {
  const y = (corner.y + oppositeCorner.y) / 2;
  const start = formatPoint({ x: corner.x, y });
  const arc = `A${Math.abs(corner.x - oppositeCorner.x) / 2} ${Math.abs(corner.y - y)} 0 1 0 `;
  return `M${start}${arc}${formatPoint({ x: oppositeCorner.x, y })}${arc}${start}Z`;
}

function listStrokes({ type, color, points }: MarkupShape): MarkupStroke[] {
  const [firstPoint] = points;
  const lastPoint = points.at(-1);
  if (type === 'text' || !firstPoint || !lastPoint) return [];
  const pathData = {
    arrow: () => createArrowPath(firstPoint, lastPoint),
    circle: () => createEllipsePath(firstPoint, lastPoint),
    // The first segment has no length, so that a single point draws a dot.
    freehand: () => `M${[firstPoint, ...points].map(formatPoint).join('L')}`,
  }[type]();
  return [
    { pathData, color: OUTLINE_COLOR, width: OUTLINE_WIDTH },
    { pathData, color: MARKUP_COLORS[color], width: STROKE_WIDTH },
  ];
}

/** An upper estimate for bold sans-serif text, because each renderer has a different typeface. */
function estimateTextWidth(text: string): number {
  const widthEm = sumBy(Array.from(text), (character) => {
    if (NARROW_CHARACTER_PATTERN.test(character)) return 0.38;
    if (WIDE_CHARACTER_PATTERN.test(character)) return 1;
    return character === character.toLowerCase() ? 0.62 : 0.75;
  });
  return Math.ceil(widthEm * FONT_SIZE);
}

/** Breaks `text` between words, and inside a word that is wider than `maxWidth`. */
function wrapText(text: string, maxWidth: number): string[] {
  const tokens = text
    .split(/(\s+)/)
    .flatMap((token) => (estimateTextWidth(token) > maxWidth ? Array.from(token) : token));
  const lines: string[] = [];
  let line = '';
  for (const token of tokens) {
    if (line !== '' && estimateTextWidth(line + token) > maxWidth) {
      lines.push(line.trimEnd());
      line = '';
    }
    line = (line + token).trimStart();
  }
  return [...lines, line];
}

function listLabels({ type, color, points, text }: MarkupShape, size: MarkupSize): MarkupLabel[] {
  const [center] = points;
  if (type !== 'text' || !center) return [];
  const lines = wrapText(text, Math.min(MAX_LINE_WIDTH, size.width - 2 * LABEL_PADDING));
  const width = Math.max(...lines.map(estimateTextWidth)) + 2 * LABEL_PADDING;
  const height = lines.length * LINE_HEIGHT + LABEL_PADDING;
  const x = clamp(center.x - width / 2, 0, Math.max(0, size.width - width));
  const y = clamp(center.y - height / 2, 0, Math.max(0, size.height - height));
  return [
    {
      box: { x, y, width, height },
      boxColor: MARKUP_COLORS[color],
      textColor: OUTLINE_COLOR,
      fontSize: FONT_SIZE,
      centerX: x + width / 2,
      lines: lines.map((lineText, index) => ({
        text: lineText,
        baselineY: y + LABEL_PADDING / 2 + BASELINE_OFFSET + index * LINE_HEIGHT,
      })),
    },
  ];
}

/** Lays out `markup` in markup units. A label is moved as far as needed to stay on the photo. */
export function calculateMarkupGeometry(markup: Markup, imageSize: ImageSize): MarkupGeometry {
  const size = calculateMarkupSize(imageSize);
  return {
    ...size,
    strokes: markup.flatMap(listStrokes),
    labels: markup.flatMap((shape) => listLabels(shape, size)),
  };
}
