import { clamp, orderBy, sumBy } from 'es-toolkit';
import { yieldToUi } from '../../services/yieldToUi';
import { detectEdges, DIRECTION_COUNT, type EdgeMap } from '../alignment/edgeMap';
import type { GrayImage, SummedImage } from '../alignment/grayImage';

/** Between sums of nine pixels. */
const MIN_CONTRAST = 90;
/** A line ends where it turns by more than about 17° in one pixel, as foliage does. */
const MAX_DIRECTION_CHANGE = 3;
/** Shorter lines are texture, such as gravel or wood grain. */
const MIN_LINE_PIXEL_COUNT = 16;
/** How far from an edge its two surfaces are sampled. It is wider than a grout line. */
const SURFACE_DISTANCE_PX = 5;
/** No further line is added once this share of all pixels is on one. */
const MAX_COVERED_FRACTION = 0.04;

/** Blurs fine texture away by summing each square of 3 × 3 pixels. The border is repeated. */
async function blurImage({ widthPx, heightPx, pixels: source }: GrayImage): Promise<SummedImage> {
  const pixels = new Uint16Array(source.length);
  for (let y = 0; y < heightPx; y++) {
    for (const sourceY of [Math.max(y - 1, 0), y, Math.min(y + 1, heightPx - 1)]) {
      const row = source.subarray(sourceY * widthPx, (sourceY + 1) * widthPx);
      for (let x = 0, index = y * widthPx; x < widthPx; x++, index++) {
        const middle = row[x] ?? 0;
        pixels[index] =
          (pixels[index] ?? 0) + (row[x - 1] ?? middle) + middle + (row[x + 1] ?? middle);
      }
    }
    await yieldToUi();
  }
  return { widthPx, heightPx, pixels };
}

/** An edge is a few pixels wide. Returns the indexes of the strongest pixels across it. */
async function thinEdges({
  widthPx,
  heightPx,
  directions,
  strengths,
}: EdgeMap): Promise<Set<number>> {
  // From a pixel to its neighbor at 0°, 45°, 90°, 135° and 180°.
  const neighborOffsets = [1, widthPx + 1, widthPx, widthPx - 1, 1];
  const indexes = new Set<number>();
  for (let y = 0; y < heightPx; y++) {
    for (let index = y * widthPx; index < (y + 1) * widthPx; index++) {
      const strength = strengths[index] ?? 0;
      if (strength === 0) continue;
      const offset =
        neighborOffsets[Math.round((4 * (directions[index] ?? 0)) / DIRECTION_COUNT)] ?? 1;
      if (
        strength > (strengths[index - offset] ?? 0) &&
        strength >= (strengths[index + offset] ?? 0)
      ) {
        indexes.add(index);
      }
    }
    await yieldToUi();
  }
  return indexes;
}

function haveSimilarDirections(
  { directions }: EdgeMap,
  firstIndex: number,
  secondIndex: number,
): boolean {
  const change = Math.abs((directions[firstIndex] ?? 0) - (directions[secondIndex] ?? 0));
  return Math.min(change, DIRECTION_COUNT - change) <= MAX_DIRECTION_CHANGE;
}

/** Groups pixels that continue each other into lines. Empties `remainingIndexes`. */
async function extractLines(remainingIndexes: Set<number>, edges: EdgeMap): Promise<number[][]> {
  const { widthPx } = edges;
  const neighborOffsets = [-widthPx, 0, widthPx].flatMap((offset) => [
    offset - 1,
    offset,
    offset + 1,
  ]);
  const lines: number[][] = [];
  for (const startIndex of remainingIndexes) {
    remainingIndexes.delete(startIndex);
    const line = [startIndex];
    // The loop also visits the pixels that it appends.
    for (const index of line) {
      for (const offset of neighborOffsets) {
        const neighborIndex = index + offset;
        if (!remainingIndexes.has(neighborIndex)) continue;
        if (!haveSimilarDirections(edges, index, neighborIndex)) continue;
        remainingIndexes.delete(neighborIndex);
        line.push(neighborIndex);
      }
    }
    if (line.length < MIN_LINE_PIXEL_COUNT) continue;
    lines.push(line);
    await yieldToUi();
  }
  return lines;
}

/** Returns the brightness difference of the surfaces on either side of the edge at `index`. */
function measureSurfaceContrast(
  { widthPx, heightPx, pixels }: SummedImage,
  { directions }: EdgeMap,
  index: number,
): number {
  const angleRad = (Math.PI * (directions[index] ?? 0)) / DIRECTION_COUNT;
  function readBrightness(distancePx: number): number {
    const x = (index % widthPx) + Math.round(distancePx * Math.cos(angleRad));
    const y = Math.floor(index / widthPx) + Math.round(distancePx * Math.sin(angleRad));
    return pixels[clamp(y, 0, heightPx - 1) * widthPx + clamp(x, 0, widthPx - 1)] ?? 0;
  }
  return Math.abs(readBrightness(SURFACE_DISTANCE_PX) - readBrightness(-SURFACE_DISTANCE_PX));
}

/**
 * Returns the pixel indexes of the longest and clearest edges of `image`, one pixel wide. Grout
 * and other joints have one surface on both sides, so they rank below the borders of objects.
 */
export async function findMainEdges(image: GrayImage): Promise<number[]> {
  const blurredImage = await blurImage(image);
  const edges = await detectEdges(blurredImage, MIN_CONTRAST);
  const lines: { indexes: number[]; totalContrast: number }[] = [];
  for (const indexes of await extractLines(await thinEdges(edges), edges)) {
    const totalContrast = sumBy(indexes, (index) =>
      measureSurfaceContrast(blurredImage, edges, index),
    );
    lines.push({ indexes, totalContrast });
    await yieldToUi();
  }
  const mainLines: number[][] = [];
  let pixelCount = 0;
  for (const { indexes } of orderBy(lines, ['totalContrast'], ['desc'])) {
    if (pixelCount >= MAX_COVERED_FRACTION * image.pixels.length) break;
    mainLines.push(indexes);
    pixelCount += indexes.length;
  }
  return mainLines.flat();
}
