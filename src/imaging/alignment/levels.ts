import type { ImageSize } from '../../domain/photo/photoGeometry';
import { type BlockGrid, type EdgeBlock, listEdgeBlocks } from './edgeBlocks';
import { detectEdges, type EdgeMap } from './edgeMap';
import { blurImage, type GrayImage, halveImage } from './grayImage';

// Both are under one brightness step, since a pixel sums 16 values at a quarter of the size, and 64
// at half the size after blurring. The stains of a plain floor are that faint.
const QUARTER_SIZE_MIN_CONTRAST = 10;
const HALF_SIZE_MIN_CONTRAST = 48;

interface SearchSettings {
  /** How far from its expected position a block is searched for. */
  searchRadiusPx: number;
  /** One round of fitting for each. Votes further than this from the estimate are ignored. */
  fitTolerancesPx: number[];
}

type LevelSettings = BlockGrid & SearchSettings;

type LevelName = 'coarse' | 'middle' | 'fine';

const LEVEL_SETTINGS: Record<LevelName, LevelSettings> = {
  coarse: { blockSidePx: 8, cellSidePx: 1, searchRadiusPx: 12, fitTolerancesPx: [3, 2] },
  middle: { blockSidePx: 16, cellSidePx: 2, searchRadiusPx: 3, fitTolerancesPx: [3, 3, 2] },
  fine: { blockSidePx: 12, cellSidePx: 1, searchRadiusPx: 3, fitTolerancesPx: [3, 2, 2] },
};

/** The edges of both photos at one level of detail. */
export interface Level extends SearchSettings {
  beforeSize: ImageSize;
  beforeBlocks: EdgeBlock[];
  afterEdges: EdgeMap;
}

interface PhotoEdges {
  quarterSize: EdgeMap;
  halfSize: EdgeMap;
}

/** The whole size is not used: in a dim or blurred photo, most of its edges are noise. */
async function detectPhotoEdges(photo: GrayImage): Promise<PhotoEdges> {
  const halfImage = await halveImage(photo);
  return {
    quarterSize: await detectEdges(await halveImage(halfImage), QUARTER_SIZE_MIN_CONTRAST),
    halfSize: await detectEdges(await blurImage(halfImage), HALF_SIZE_MIN_CONTRAST),
  };
}

async function createLevel(
  beforeEdges: EdgeMap,
  afterEdges: EdgeMap,
  settings: LevelSettings,
): Promise<Level> {
  return {
    beforeSize: beforeEdges,
    beforeBlocks: await listEdgeBlocks(beforeEdges, settings),
    afterEdges,
    searchRadiusPx: settings.searchRadiusPx,
    fitTolerancesPx: settings.fitTolerancesPx,
  };
}

/**
 * The coarse level is a quarter of the photos' size, and the others are half of it. The middle level
 * samples one pixel in four, so that it can compare several estimates. The fine level samples all.
 */
export async function createLevels(
  beforePhoto: GrayImage,
  afterPhoto: GrayImage,
): Promise<Record<LevelName, Level>> {
  const before = await detectPhotoEdges(beforePhoto);
  const after = await detectPhotoEdges(afterPhoto);
  return {
    coarse: await createLevel(before.quarterSize, after.quarterSize, LEVEL_SETTINGS.coarse),
    middle: await createLevel(before.halfSize, after.halfSize, LEVEL_SETTINGS.middle),
    fine: await createLevel(before.halfSize, after.halfSize, LEVEL_SETTINGS.fine),
  };
}
