import {
  BACK_WALL,
  CEILING,
  drawAtDepth,
  drawRectangle,
  FLOOR,
  LEFT_WALL,
  RIGHT_WALL,
} from './perspective';
import { drawTiles, type TileStyle } from './tiles';

export interface Finishes {
  paintColor: string;
  tubColor: string;
  windowFrameColor: string;
  wallTile: TileStyle;
  floorTile: TileStyle;
}

function drawWindow(frameColor: string): string {
  return drawAtDepth(
    0,
    `<rect x="10" y="150" width="54" height="56" fill="${frameColor}" filter="url(#shadow)"/>
    <rect x="14" y="154" width="46" height="48" fill="url(#sky)" stroke="#0003" stroke-width="0.8"/>
    <path d="M16 156v12q5 9 11 2q4 7 9 0q3 17 12 12q6 9 10 2v-28z" fill="#9dbf86" filter="url(#blur)"/>
    <rect x="35.7" y="153" width="2.6" height="50" fill="${frameColor}"/>
    <rect x="7" y="148" width="60" height="3" fill="${frameColor}" filter="url(#shadow)"/>`,
  );
}

/** The tub spans several depths, so it is drawn in view box coordinates. */
function drawTub(color: string): string {
  return `<path d="M235 992H965L1089 1139V1428H111V1139z" fill="${color}"/>
    <path d="M335 1006H865Q935 1006 958 1036L1004 1092Q1024 1122 940 1122H260Q176 1122 196 1092L242 1036Q265 1006 335 1006z"
      fill="url(#shade)" stroke="#fff8" stroke-width="4"/>
    <ellipse cx="446" cy="1056" rx="17" ry="15" fill="url(#chrome)"/>
    <rect x="111" y="1139" width="978" height="289" fill="url(#shade)" opacity="0.7"/>
    <rect x="111" y="1136" width="978" height="7" fill="#fffa"/>
    <rect x="111" y="1170" width="978" height="9" fill="#0002"/>
    <rect x="170" y="1220" width="860" height="160" rx="16" fill="#fff2" stroke="#0001" stroke-width="5"/>
    <rect x="111" y="1424" width="978" height="7" fill="#0005"/>`;
}

/** Draws an empty tub alcove with a window. */
export function drawBathroom(finishes: Finishes): string {
  return [
    `<rect width="100%" height="100%" fill="${finishes.paintColor}"/>`,
    drawRectangle(CEILING, [-76, 0, 76, 130], '#f6f4ee'),
    drawTiles(FLOOR, [-76, 70, 76, 130], finishes.floorTile),
    drawTiles(BACK_WALL, [-76, 45, 76, 221], finishes.wallTile),
    drawTiles(LEFT_WALL, [0, 1, 88, 221], finishes.wallTile),
    drawTiles(RIGHT_WALL, [0, 1, 88, 221], finishes.wallTile),
    drawRectangle(LEFT_WALL, [0, 0, 130, 240], '#00000014'),
    drawRectangle(RIGHT_WALL, [0, 0, 130, 240], '#00000029'),
    drawWindow(finishes.windowFrameColor),
    drawTub(finishes.tubColor),
  ].join('');
}
