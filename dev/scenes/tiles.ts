import { range } from 'es-toolkit';

import { type Bounds, drawRectangle, type Plane } from './perspective';

const HALF_JOINT_CM = 0.2;

export interface TileStyle {
  widthCm: number;
  heightCm: number;
  /** How far every second row is shifted. */
  rowOffsetCm: number;
  groutColor: string;
  hsl: [hue: number, saturation: number, lightness: number];
  /** The largest difference from the lightness in `hsl`. */
  lightnessVariation: number;
}

/** Varies the lightness by position, so that it looks random and is the same in every run. */
function getTileColor(style: TileStyle, u: number, v: number): string {
  const [hue, saturation, lightness] = style.hsl;
  const variation = Math.sin(u * v + 7 * u + 13 * v) * style.lightnessVariation;
  return `hsl(${hue}, ${saturation}%, ${(lightness + variation).toFixed(1)}%)`;
}

/** Fills `bounds` with tiles, cut at its edges. */
export function drawTiles(plane: Plane, bounds: Bounds, style: TileStyle): string {
  const [minU, minV, maxU, maxV] = bounds;
  const tiles = range(minV, maxV, style.heightCm).flatMap((v, rowIndex) =>
    range(minU - (rowIndex % 2) * style.rowOffsetCm, maxU, style.widthCm).map((u) => {
      const tileBounds: Bounds = [
        Math.max(u, minU) + HALF_JOINT_CM,
        v + HALF_JOINT_CM,
        Math.min(u + style.widthCm, maxU) - HALF_JOINT_CM,
        Math.min(v + style.heightCm, maxV) - HALF_JOINT_CM,
      ];
      return drawRectangle(plane, tileBounds, getTileColor(style, u, v));
    }),
  );
  return drawRectangle(plane, bounds, style.groutColor) + tiles.join('');
}
