import { round, sumBy } from 'es-toolkit';

import { SIGNATURE_VIEW_BOX } from './signature';

/** A position on the signature pad, in dp from its top left corner. */
export interface Point {
  x: number;
  y: number;
}

/** The points from one touch to its release. */
export type Stroke = Point[];

export const MAX_STROKE_COUNT = 100;
/** A stored signature has at most this many points, plus the two ends of each stroke. */
const MAX_POINT_COUNT = 800;
const MIN_POINT_DISTANCE_DP = 2;
const MIN_SIGNATURE_EXTENT_DP = 20;
const MIN_SIGNATURE_LENGTH_DP = 60;
const MAX_TAP_LENGTH_DP = 6;
/** A tap that is farther than this from the writing is not part of the signature. */
const MAX_TAP_DISTANCE_DP = 40;
/** Keeps the line's own width inside the view box. */
const VIEW_BOX_PADDING = 8;

interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

function calculateDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

function calculateLength(stroke: Stroke): number {
  return sumBy(stroke, (point, index) => calculateDistance(stroke[index - 1] ?? point, point));
}

function calculateBounds(points: readonly Point[]): Bounds {
  return points.reduce(
    ({ left, top, right, bottom }, { x, y }) => ({
      left: Math.min(left, x),
      top: Math.min(top, y),
      right: Math.max(right, x),
      bottom: Math.max(bottom, y),
    }),
    { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity },
  );
}

function removeTaps(strokes: readonly Stroke[]): Stroke[] {
  return strokes.filter((stroke) => calculateLength(stroke) > MAX_TAP_LENGTH_DP);
}

/** Returns `stroke` itself when `point` is within touch jitter of its last point. */
export function appendPoint(stroke: Stroke, point: Point): Stroke {
  const lastPoint = stroke.at(-1);
  const isJitter = lastPoint && calculateDistance(lastPoint, point) < MIN_POINT_DISTANCE_DP;
  return isJitter ? stroke : [...stroke, point];
}

/** False for taps, a dot and a short accidental mark. Small separate letters count together. */
export function isSignature(strokes: readonly Stroke[]): boolean {
  const writing = removeTaps(strokes);
  const { left, top, right, bottom } = calculateBounds(writing.flat());
  return (
    Math.max(right - left, bottom - top) >= MIN_SIGNATURE_EXTENT_DP &&
    sumBy(writing, calculateLength) >= MIN_SIGNATURE_LENGTH_DP
  );
}

/** Returns the scale, at most 1, at which all of `strokes` are visible on a pad of this size. */
export function calculateDisplayScale(
  strokes: readonly Stroke[],
  { width, height }: { width: number; height: number },
): number {
  const { right, bottom } = calculateBounds(strokes.flat());
  return Math.min(right > width ? width / right : 1, bottom > height ? height / bottom : 1);
}

function formatPoint({ x, y }: Point): string {
  return `${round(x, 1)} ${round(y, 1)}`;
}

function formatPathCommand(point: Point, index: number, stroke: Stroke): string {
  const nextPoint = stroke[index + 1];
  // A line of zero length makes a single point visible, as the dot of an "i".
  if (index === 0) return `M${formatPoint(point)}${nextPoint ? '' : `L${formatPoint(point)}`}`;
  if (!nextPoint) return `L${formatPoint(point)}`;
  const midpoint = { x: (point.x + nextPoint.x) / 2, y: (point.y + nextPoint.y) / 2 };
  return `Q${formatPoint(point)} ${formatPoint(midpoint)}`;
}

/** Formats SVG path data to one decimal. Curves through the midpoints smooth each corner. */
export function formatStrokesPath(strokes: readonly Stroke[]): string {
  return strokes.flatMap((stroke) => stroke.map(formatPathCommand)).join('');
}

/** An outlier would enlarge the bounds, and so shrink the normalized signature. */
function removeOutlierTaps(strokes: readonly Stroke[]): Stroke[] {
  const { left, top, right, bottom } = calculateBounds(removeTaps(strokes).flat());
  const isNearWriting = ({ x, y }: Point): boolean =>
    Math.max(left - x, x - right, top - y, y - bottom) <= MAX_TAP_DISTANCE_DP;
  return strokes.filter((stroke) => stroke.some(isNearWriting));
}

function downsampleStrokes(strokes: readonly Stroke[]): Stroke[] {
  const step = Math.ceil(sumBy(strokes, ({ length }) => length) / MAX_POINT_COUNT);
  return strokes.map((stroke) =>
    stroke.filter((_point, index) => index % step === 0 || index === stroke.length - 1),
  );
}

/** Centers and uniformly scales `strokes`, which must pass `isSignature`, to `SIGNATURE_VIEW_BOX`. */
export function normalizeStrokes(strokes: readonly Stroke[]): Stroke[] {
  const { width, height } = SIGNATURE_VIEW_BOX;
  const keptStrokes = removeOutlierTaps(strokes);
  const { left, top, right, bottom } = calculateBounds(keptStrokes.flat());
  const scale = Math.min(
    (width - 2 * VIEW_BOX_PADDING) / (right - left),
    (height - 2 * VIEW_BOX_PADDING) / (bottom - top),
  );
  return downsampleStrokes(keptStrokes).map((stroke) =>
    stroke.map(({ x, y }) => ({
      x: width / 2 + (x - (left + right) / 2) * scale,
      y: height / 2 + (y - (top + bottom) / 2) * scale,
    })),
  );
}
