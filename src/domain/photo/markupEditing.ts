import { clamp } from 'es-toolkit';
import type { MarkupPoint, MarkupShape } from './markup';
import type { MarkupSize } from './markupGeometry';

export const MAX_MARKUP_SHAPE_COUNT = 60;
export const MAX_MARKUP_TEXT_LENGTH = 60;

const MAX_FREEHAND_POINT_COUNT = 500;
const MIN_FREEHAND_STEP = 8;
/** A shorter drag counts as a tap, because a gloved finger slides as it lands. */
const MIN_DRAG_DISTANCE = 50;
const DEFAULT_ARROW_OFFSET = 140;
const DEFAULT_CIRCLE_RADIUS = 100;
/** A flatter drag is taken as a diameter instead of the diagonal of a bounding box. */
const MIN_ELLIPSE_AXIS_RATIO = 0.25;

function calculateDistance(start: MarkupPoint, end: MarkupPoint): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Converts a position in a view of `viewWidth` that the photo fills. The result is on the photo. */
export function convertToMarkupPoint(
  position: { x: number; y: number },
  viewWidth: number,
  { width, height }: MarkupSize,
): MarkupPoint {
  const scale = width / viewWidth;
  return {
    x: Math.round(clamp(position.x * scale, 0, width)),
    y: Math.round(clamp(position.y * scale, 0, height)),
  };
}

/** Returns `shape` after the finger that is drawing it has moved to `point`. */
export function extendShape(shape: MarkupShape, point: MarkupPoint): MarkupShape {
  const { type, points } = shape;
  if (type === 'text') return { ...shape, points: [point] };
  if (type !== 'freehand') return { ...shape, points: [...points.slice(0, 1), point] };
  const isNewVertex =
    points.length < MAX_FREEHAND_POINT_COUNT &&
    calculateDistance(points.at(-1) ?? point, point) >= MIN_FREEHAND_STEP;
  return isNewVertex ? { ...shape, points: [...points, point] } : shape;
}

function listCirclePoints(start: MarkupPoint, end: MarkupPoint): MarkupPoint[] {
  const distance = calculateDistance(start, end);
  const shortAxis = Math.min(Math.abs(end.x - start.x), Math.abs(end.y - start.y));
  const isTap = distance < MIN_DRAG_DISTANCE;
  if (!isTap && shortAxis >= distance * MIN_ELLIPSE_AXIS_RATIO) return [start, end];
  const radius = isTap ? DEFAULT_CIRCLE_RADIUS : distance / 2;
  return [-radius, radius].map((offset) => ({
    // Adding zero converts −0 to 0, the value that JSON stores.
    x: Math.round((start.x + end.x) / 2 + offset) + 0,
    y: Math.round((start.y + end.y) / 2 + offset) + 0,
  }));
}

function listArrowPoints(start: MarkupPoint, tip: MarkupPoint, size: MarkupSize): MarkupPoint[] {
  if (calculateDistance(start, tip) >= MIN_DRAG_DISTANCE) return [start, tip];
  const moveInward = (coordinate: number, length: number): number =>
    coordinate +
    Math.min(DEFAULT_ARROW_OFFSET, Math.floor(length / 2)) * (coordinate < length / 2 ? 1 : -1);
  return [{ x: moveInward(tip.x, size.width), y: moveInward(tip.y, size.height) }, tip];
}

/** Returns `shape` after the finger has lifted. A tap gives an arrow or circle of a default size. */
export function completeShape(shape: MarkupShape, size: MarkupSize): MarkupShape {
  const [start, end = start] = shape.points;
  if (!start || !end) return shape;
  if (shape.type === 'arrow') return { ...shape, points: listArrowPoints(start, end, size) };
  return shape.type === 'circle' ? { ...shape, points: listCirclePoints(start, end) } : shape;
}
