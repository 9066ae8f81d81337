import { range } from 'es-toolkit';
import type { GrayImage } from '../../src/imaging/alignment/grayImage';
import { loadGrayScene } from './grayScene';
import { type SeededRandom } from './SeededRandom';

const WALL_SIZE = { widthPx: 900, heightPx: 1200 };
const JOINT_WIDTH_PX = 6;

const TILE_PATTERNS = {
  mosaic: { widthPx: 60, heightPx: 60, isStaggered: false, shadeRange: 3 },
  square: { widthPx: 90, heightPx: 90, isStaggered: false, shadeRange: 3 },
  subway: { widthPx: 80, heightPx: 40, isStaggered: true, shadeRange: 3 },
  brick: { widthPx: 90, heightPx: 36, isStaggered: true, shadeRange: 25 },
};

type TilePatternName = keyof typeof TILE_PATTERNS;

export const TILE_PATTERN_NAMES = Object.keys(TILE_PATTERNS) as TilePatternName[];

/** Draws a wall on which only a valve and a spout tell one row of tiles from the next. */
export function drawTileWall(name: TilePatternName, random: SeededRandom): Promise<GrayImage> {
  const { widthPx, heightPx, isStaggered, shadeRange } = TILE_PATTERNS[name];
  const tiles = range(0, WALL_SIZE.heightPx, heightPx).flatMap((y, rowIndex) => {
    const startX = isStaggered && rowIndex % 2 === 1 ? -widthPx / 2 : 0;
    return range(startX, WALL_SIZE.widthPx, widthPx).map((x) => {
      const shade = Math.round(200 + random.pickNumber(-shadeRange, shadeRange));
      return `<rect x="${x}" y="${y}" width="${widthPx - JOINT_WIDTH_PX}" height="${heightPx - JOINT_WIDTH_PX}" fill="rgb(${shade},${shade},${shade})"/>`;
    });
  });
  return loadGrayScene(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${WALL_SIZE.widthPx}" height="${WALL_SIZE.heightPx}">
      <rect width="100%" height="100%" fill="#999"/>${tiles.join('')}
      <circle cx="420" cy="500" r="70" fill="#444"/><rect x="380" y="680" width="90" height="170" fill="#333"/>
    </svg>`),
  );
}
