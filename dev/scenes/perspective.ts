/**
 * Room coordinates are centimetres: x to the right of the centre line, y above the floor and z from
 * the back wall towards the camera.
 */

export const VIEW_BOX = { width: 1200, height: 1600 };

const HORIZON_Y = 560;
const FOCAL_LENGTH = 1440;
const CAMERA_HEIGHT_CM = 135;
const CAMERA_DISTANCE_CM = 300;

/** Maps a plane's two room coordinates to an SVG point. */
export type Plane = (u: number, v: number) => string;
export type Bounds = [minU: number, minV: number, maxU: number, maxV: number];

function calculateScale(z: number): number {
  return FOCAL_LENGTH / (CAMERA_DISTANCE_CM - z);
}

function projectPoint(x: number, y: number, z: number): string {
  const viewX = VIEW_BOX.width / 2 + x * calculateScale(z);
  const viewY = HORIZON_Y + (CAMERA_HEIGHT_CM - y) * calculateScale(z);
  return `${viewX.toFixed(1)},${viewY.toFixed(1)}`;
}

export const BACK_WALL: Plane = (x, y) => projectPoint(x, y, 0);
export const LEFT_WALL: Plane = (z, y) => projectPoint(-76, y, z);
export const RIGHT_WALL: Plane = (z, y) => projectPoint(76, y, z);
export const FLOOR: Plane = (x, z) => projectPoint(x, 0, z);
export const CEILING: Plane = (x, z) => projectPoint(x, 240, z);

/** Draws a rectangle that lies in `plane`. */
export function drawRectangle(plane: Plane, bounds: Bounds, fill: string): string {
  const [minU, minV, maxU, maxV] = bounds;
  const points = [plane(minU, minV), plane(maxU, minV), plane(maxU, maxV), plane(minU, maxV)];
  return `<polygon points="${points.join(' ')}" fill="${fill}"/>`;
}

/** Draws SVG `markup`, written in room x and y, facing the camera at depth `z`. */
export function drawAtDepth(z: number, markup: string): string {
  const scale = calculateScale(z);
  return `<g transform="translate(${projectPoint(0, 0, z)}) scale(${scale} ${-scale})">${markup}</g>`;
}
