import { orderBy, sumBy } from 'es-toolkit';
import { yieldToUi } from '../../services/yieldToUi';
import { detectEdges, DIRECTION_COUNT, type EdgeMap } from '../alignment/edgeMap';
import type { GrayImage } from '../alignment/grayImage';

const MIN_CONTRAST = 10;
/** Shorter lines are texture, such as gravel or wood grain. */
const MIN_LINE_PIXEL_COUNT = 20;
/** No further line is added once this share of all pixels is on one. */
const MAX_COVERED_FRACTION = 0.04;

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

/** Groups pixels that touch into lines. Empties `remainingIndexes`. */
async function extractLines(remainingIndexes: Set<number>, widthPx: number): Promise<number[][]> {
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
        if (remainingIndexes.delete(index + offset)) line.push(index + offset);
      }
    }
    if (line.length < MIN_LINE_PIXEL_COUNT) continue;
    lines.push(line);
    await yieldToUi();
  }
  return lines;
}

/** Returns the pixel indexes of the longest and clearest edges of `image`, one pixel wide. */
export async function findMainEdges(image: GrayImage): Promise<number[]> {
  const edges = await detectEdges(image, MIN_CONTRAST);
  const lines = (await extractLines(await thinEdges(edges), image.widthPx)).map((indexes) => ({
    indexes,
    totalContrast: sumBy(indexes, (index) => Math.sqrt(edges.strengths[index] ?? 0)),
  }));
  const mainLines: number[][] = [];
  let pixelCount = 0;
  for (const { indexes } of orderBy(lines, ['totalContrast'], ['desc'])) {
    if (pixelCount >= MAX_COVERED_FRACTION * image.pixels.length) break;
    mainLines.push(indexes);
    pixelCount += indexes.length;
  }
  return mainLines.flat();
}
