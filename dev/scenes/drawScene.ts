import { drawBeforeScene } from './beforeScene';
import { drawDamagedScene } from './damagedScene';
import { DEFINITIONS } from './definitions';
import { drawFinishedScene } from './finishedScene';
import { VIEW_BOX } from './perspective';

export const SCENE_NAMES = ['before', 'damaged', 'finished'] as const;
export type SceneName = (typeof SCENE_NAMES)[number];

export const SCENE_SIZE = { widthPx: 1536, heightPx: 2048 };

const DRAW_FUNCTIONS: Record<SceneName, () => string> = {
  before: drawBeforeScene,
  damaged: drawDamagedScene,
  finished: drawFinishedScene,
};

/** Returns an SVG document of one stage of a bathroom remodel. All stages share one viewpoint. */
export function drawScene(sceneName: SceneName): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}"
    width="${SCENE_SIZE.widthPx}" height="${SCENE_SIZE.heightPx}">
    ${DEFINITIONS}
    ${DRAW_FUNCTIONS[sceneName]()}
    <rect width="100%" height="100%" fill="url(#daylight)"/>
  </svg>`;
}
