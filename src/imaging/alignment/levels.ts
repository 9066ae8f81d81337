import type { ImageSize } from '../../domain/photo/photoGeometry';
import { type BlockGrid, type EdgeBlock, listEdgeBlocks } from './edgeBlocks';
import { detectEdges, type EdgeMap } from './edgeMap';
import { type GrayImage, halveImage, type SummedImage } from './grayImage';

interface SearchSettings {
  /** How far from its expected position a block is searched for. */
  searchRadiusPx: number;
  /** One round of fitting for each. Votes further than this from the estimate are ignored. */
  fitTolerancesPx: number[];
}

interface LevelSettings extends BlockGrid, SearchSettings {
  /** It doubles with each halving, as the noise in a sum of four pixels does. */
  minContrast: number;
}

type LevelName = 'coarse' | 'middle' | 'fine';

const LEVEL_SETTINGS: Record<LevelName, LevelSettings> = {
  coarse: {
    minContrast: 20,
    blockSidePx: 8,
    cellSidePx: 1,
    searchRadiusPx: 12,
    fitTolerancesPx: [3, 2],
  },
  middle: {
    minContrast: 10,
    blockSidePx: 15,
    cellSidePx: 3,
    searchRadiusPx: 4,
    fitTolerancesPx: [4, 3, 2],
  },
  fine: {
    minContrast: 5,
    blockSidePx: 24,
    cellSidePx: 4,
    searchRadiusPx: 4,
    fitTolerancesPx: [4, 3, 2],
  },
};

/** The edges of both photos at one resolution. */
export interface Level extends SearchSettings {
  beforeSize: ImageSize;
  beforeBlocks: EdgeBlock[];
  afterEdges: EdgeMap;
}

async function createLevel(
  before: SummedImage,
  after: SummedImage,
  settings: LevelSettings,
): Promise<Level> {
  const { minContrast, searchRadiusPx, fitTolerancesPx } = settings;
  return {
    beforeSize: before,
    beforeBlocks: await listEdgeBlocks(await detectEdges(before, minContrast), settings),
    afterEdges: await detectEdges(after, minContrast),
    searchRadiusPx,
    fitTolerancesPx,
  };
}

/** Prepares the photos at a quarter, a half and the whole of their size. */
export async function createLevels(
  before: GrayImage,
  after: GrayImage,
): Promise<Record<LevelName, Level>> {
  const halfBefore = await halveImage(before);
  const halfAfter = await halveImage(after);
  const quarterBefore = await halveImage(halfBefore);
  const quarterAfter = await halveImage(halfAfter);
  return {
    coarse: await createLevel(quarterBefore, quarterAfter, LEVEL_SETTINGS.coarse),
    middle: await createLevel(halfBefore, halfAfter, LEVEL_SETTINGS.middle),
    fine: await createLevel(before, after, LEVEL_SETTINGS.fine),
  };
}
