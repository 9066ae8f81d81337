import { meanBy } from 'es-toolkit';

import type { PixelPoint } from '../../domain/photo/planeGeometry';
import { yieldToUi } from '../../services/yieldToUi';
import { type EdgeMap, NO_EDGE } from './edgeMap';

const MIN_SAMPLE_COUNT = 5;

interface EdgeSample extends PixelPoint {
  direction: number;
}

/** A small square of the Before photo, which is searched for in the After photo as one piece. */
export interface EdgeBlock {
  /** The mean position of the samples. */
  center: PixelPoint;
  samples: EdgeSample[];
}

export interface BlockGrid {
  blockSidePx: number;
  /** A block is divided into cells, and is represented by the strongest edge pixel of each. */
  cellSidePx: number;
}

function findStrongestEdge(
  edges: EdgeMap,
  left: number,
  top: number,
  sidePx: number,
): EdgeSample | null {
  const { widthPx, heightPx, strengths, directions } = edges;
  const right = Math.min(left + sidePx, widthPx);
  const bottom = Math.min(top + sidePx, heightPx);
  let maxStrength = 0;
  let maxIndex = 0;
  for (let y = top; y < bottom; y++) {
    const endIndex = y * widthPx + right;
    for (let index = y * widthPx + left; index < endIndex; index++) {
      const strength = strengths[index] ?? 0;
      if (strength <= maxStrength) continue;
      maxStrength = strength;
      maxIndex = index;
    }
  }
  if (maxStrength === 0) return null;
  return {
    xPx: (maxIndex % widthPx) + 0.5,
    yPx: Math.floor(maxIndex / widthPx) + 0.5,
    direction: directions[maxIndex] ?? NO_EDGE,
  };
}

function listSamples(
  edges: EdgeMap,
  left: number,
  top: number,
  { blockSidePx, cellSidePx }: BlockGrid,
): EdgeSample[] {
  const samples: EdgeSample[] = [];
  for (let y = top; y < top + blockSidePx; y += cellSidePx) {
    for (let x = left; x < left + blockSidePx; x += cellSidePx) {
      const sample = findStrongestEdge(edges, x, y, cellSidePx);
      if (sample) samples.push(sample);
    }
  }
  return samples;
}

/** Divides an image into blocks, and leaves out those with too few edges to recognize. */
export async function listEdgeBlocks(edges: EdgeMap, grid: BlockGrid): Promise<EdgeBlock[]> {
  const blocks: EdgeBlock[] = [];
  for (let top = 0; top < edges.heightPx; top += grid.blockSidePx) {
    for (let left = 0; left < edges.widthPx; left += grid.blockSidePx) {
      const samples = listSamples(edges, left, top, grid);
      if (samples.length < MIN_SAMPLE_COUNT) continue;
      const center = {
        xPx: meanBy(samples, ({ xPx }) => xPx),
        yPx: meanBy(samples, ({ yPx }) => yPx),
      };
      blocks.push({ center, samples });
    }
    await yieldToUi();
  }
  return blocks;
}
