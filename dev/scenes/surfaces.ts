import type { PixelPoint } from '../../src/domain/photo/planeGeometry';
import type { GrayImage } from '../../src/imaging/alignment/grayImage';
import { createGrayImage, sampleBrightness, SCENE_LONG_SIDE_PX } from './grayScene';
import type { SeededRandom } from './SeededRandom';

const SURFACE_SIZE = { widthPx: SCENE_LONG_SIDE_PX, heightPx: (SCENE_LONG_SIDE_PX * 3) / 4 };
const NOISE_SIDE_PX = 256;
const JOINT_HALF_WIDTH_PX = 1.6;

/** Rows of boards. Each row is offset along its length by `stagger` of a board. */
const BOARD_PATTERNS = {
  decking: { rowHeightPx: 20, boardLengthPx: 260, stagger: 0.37 },
  siding: { rowHeightPx: 16, boardLengthPx: 520, stagger: 0.29 },
  shingles: { rowHeightPx: 15, boardLengthPx: 34, stagger: 0.5 },
  tiles: { rowHeightPx: 40, boardLengthPx: 40, stagger: 0 },
};

type BoardPatternName = keyof typeof BOARD_PATTERNS;

export const BOARD_PATTERN_NAMES = Object.keys(BOARD_PATTERNS) as BoardPatternName[];

function calculateModulo(value: number, period: number): number {
  return value - period * Math.floor(value / period);
}

/** Returns a smooth random function from -1 to 1, whose features are one unit wide. */
function createNoise(random: SeededRandom): (x: number, y: number) => number {
  const grid = createGrayImage({ widthPx: NOISE_SIDE_PX, heightPx: NOISE_SIDE_PX }, () =>
    random.pickNumber(0, 255),
  );
  const wrapCoordinate = (value: number): number =>
    calculateModulo(value + NOISE_SIDE_PX / 2, NOISE_SIDE_PX) + 0.5;
  return (x, y) =>
    sampleBrightness(grid, { xPx: wrapCoordinate(x), yPx: wrapCoordinate(y) }) / 127.5 - 1;
}

/** Returns the mapping from a pixel to a surface that is turned and recedes from the camera. */
function createViewpoint(random: SeededRandom): (point: PixelPoint) => PixelPoint {
  const angleRad = random.pickNumber(-0.5, 0.5);
  const slope = random.pickNumber(0, 0.0015);
  const distance = random.pickNumber(0.7, 1.2);
  return ({ xPx, yPx }) => {
    const x = xPx - SURFACE_SIZE.widthPx / 2;
    const y = yPx - SURFACE_SIZE.heightPx / 2;
    const scale = distance / (1 + slope * y);
    return {
      xPx: scale * (x * Math.cos(angleRad) - y * Math.sin(angleRad)),
      yPx: scale * (x * Math.sin(angleRad) + y * Math.cos(angleRad)),
    };
  };
}

/** Returns 1 on a joint, falling to 0 beside it. */
function calculateJointDepth(positionPx: number, periodPx: number): number {
  const distancePx = Math.abs(positionPx - periodPx * Math.round(positionPx / periodPx));
  return Math.max(0, 1 - distancePx / JOINT_HALF_WIDTH_PX);
}

/** Repeating lines that fill the frame. Only tone and grain tell one board from another. */
export function drawBoards(patternName: BoardPatternName, random: SeededRandom): GrayImage {
  const { rowHeightPx, boardLengthPx, stagger } = BOARD_PATTERNS[patternName];
  const getNoise = createNoise(random);
  const getSurfacePoint = createViewpoint(random);
  return createGrayImage(SURFACE_SIZE, (point) => {
    const { xPx, yPx } = getSurfacePoint(point);
    const rowIndex = Math.floor(yPx / rowHeightPx);
    const alongRowPx = xPx + rowIndex * stagger * boardLengthPx;
    const tone = getNoise(Math.floor(alongRowPx / boardLengthPx), rowIndex);
    const grain = getNoise(alongRowPx / 14, yPx / 3);
    const jointDepth = Math.max(
      calculateJointDepth(yPx, rowHeightPx),
      calculateJointDepth(alongRowPx, boardLengthPx),
    );
    return 150 + 16 * tone + 8 * grain - 80 * jointDepth;
  });
}

/** Bare concrete: faint stains and speckles, and no line at all. */
export function drawPlainFloor(random: SeededRandom): GrayImage {
  const getNoise = createNoise(random);
  const getSurfacePoint = createViewpoint(random);
  return createGrayImage(SURFACE_SIZE, (point) => {
    const { xPx, yPx } = getSurfacePoint(point);
    const getLayer = (sizePx: number): number => getNoise(xPx / sizePx, yPx / sizePx);
    return 140 + 12 * getLayer(60) + 7 * getLayer(17) + 5 * getLayer(6) + 4 * getLayer(2.5);
  });
}
