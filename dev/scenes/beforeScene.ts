import { drawBathroom, type Finishes } from './bathroom';
import { drawAtDepth } from './perspective';
import { drawStain } from './stain';

const WORN_FINISHES: Finishes = {
  paintColor: '#ddd2b0',
  tubColor: '#e9dfc4',
  windowFrameColor: '#d6ccb4',
  wallTile: {
    widthCm: 11,
    heightCm: 11,
    rowOffsetCm: 0,
    groutColor: '#93836f',
    hsl: [14, 38, 73],
    lightnessVariation: 2,
  },
  floorTile: {
    widthCm: 10,
    heightCm: 10,
    rowOffsetCm: 0,
    groutColor: '#5c5142',
    hsl: [36, 24, 58],
    lightnessVariation: 7,
  },
};

const STAINS = [
  drawStain([-72, 46, 6, 84], '#75551f12'),
  drawStain([-39, 46, -25, 94], '#8a4a1626'),
  drawStain([-72, 222, -24, 239], '#8a6a2a14'),
  drawStain([-76, 44, -10, 51], '#2c2d1c66'),
  drawStain([-20, 44, 76, 49], '#2c2d1c66'),
  drawStain([-78, 44, -70, 92], '#2c2d1c4d'),
  drawStain([70, 44, 77, 72], '#2c2d1c33'),
].join('');

const BROKEN_TILES = `<path d="M-10 56h22v11h-7l-4 5v6h-11z" fill="#857967" stroke="#4d4335" stroke-width="0.5"/>
  <path d="M-8 59h18m-18 3h18m-18 3h16m-16 3h10m-10 3h8m-8 3h7" stroke="#6a5f4f" stroke-width="0.8"/>
  <path d="M-4 78l3 9l-4 7l5 10l-1 12m0-29l9 4l5 9M12 62l10 4l6-3l11 6" fill="none" stroke="#4d3c30" stroke-width="0.4"/>`;

const CHROME_FIXTURES = `<g fill="url(#chrome)" filter="url(#shadow)">
    <circle cx="-32" cy="198" r="3.4"/>
    <path d="M-33 198h2v-7l4-6h-10l4 6z"/>
    <ellipse cx="-32" cy="185" rx="5" ry="2" fill="#6f7370"/>
    <circle cx="-44" cy="98" r="4.6"/>
    <circle cx="-20" cy="98" r="4.6"/>
    <path d="M-49 98h10m-5-5v10M-24 94l8 8m-8 0l8-8" stroke="#e6e8e6" stroke-width="1.8" stroke-linecap="round"/>
    <circle cx="-32" cy="72" r="4"/>
    <rect x="-35" y="63" width="6" height="11" rx="2.4"/>
  </g>`;

/** A dated tub surround with cracked tile and mould. */
export function drawBeforeScene(): string {
  return drawBathroom(WORN_FINISHES) + drawAtDepth(0, STAINS + BROKEN_TILES + CHROME_FIXTURES);
}
