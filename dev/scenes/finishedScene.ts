import { range } from 'es-toolkit';

import { drawBathroom, type Finishes } from './bathroom';
import { drawAtDepth, drawRectangle, FLOOR } from './perspective';

const NEW_FINISHES: Finishes = {
  paintColor: '#f3f1ec',
  tubColor: '#fdfdfc',
  windowFrameColor: '#ffffff',
  wallTile: {
    widthCm: 30,
    heightCm: 11,
    rowOffsetCm: 15,
    groutColor: '#dbe4e0',
    hsl: [178, 28, 35],
    lightnessVariation: 3.5,
  },
  floorTile: {
    widthCm: 60,
    heightCm: 15,
    rowOffsetCm: 24,
    groutColor: '#8a7156',
    hsl: [32, 40, 66],
    lightnessVariation: 4,
  },
};

const BRASS_FIXTURES = `<g fill="url(#brass)" filter="url(#shadow)">
    <circle cx="-32" cy="176" r="2.6"/>
    <rect x="-33" y="98" width="2" height="112" rx="1"/>
    <ellipse cx="-32" cy="204" rx="14" ry="3.6"/>
    <ellipse cx="-32" cy="203.4" rx="12" ry="2.2" fill="#6f5424"/>
    <rect x="-45" y="95.5" width="26" height="5" rx="1"/>
    <circle cx="-45" cy="98" r="4"/>
    <circle cx="-19" cy="98" r="4"/>
    <circle cx="-32" cy="72" r="4"/>
    <rect x="-34.4" y="63" width="4.8" height="11" rx="2"/>
  </g>`;

const SHELF = `<g filter="url(#shadow)">
    <rect x="16" y="110" width="42" height="1.6" fill="url(#brass)"/>
    <path d="M24.5 126v5h-3M34.5 123v5h-3" fill="none" stroke="#1d1d1d" stroke-width="1.2"/>
    <rect x="21" y="111.6" width="7" height="16" rx="1.6" fill="#8a4b1a"/>
    <rect x="22" y="115" width="5" height="7" fill="#f6f1e6"/>
    <rect x="31" y="111.6" width="7" height="13" rx="1.6" fill="#f6f1e6"/>
    <rect x="44" y="111.6" width="9" height="3.2" rx="1.4" fill="#e9cfa6"/>
  </g>`;

const TOWEL = `<path d="M-54 16V45l2 3h25l-1-3V16z" fill="#c98f62" filter="url(#shadow)"/>
  <path d="M-54 45l2 3h25l-1-3z" fill="#fff3"/>
  <path d="M-54 20h26m-26 2.4h26" stroke="#f6ead8" stroke-width="0.9"/>`;

function drawPlant(): string {
  const leaves = range(-4, 5).map(
    (index) => `<path d="M0 0q-6 22 0 ${44 - 8 * Math.abs(index % 3)}Q6 22 0 0z"
      transform="translate(${52 - index} 16) rotate(${index * 7})"
      fill="${index % 2 === 0 ? '#2f6238' : '#4d8547'}" stroke="#b4c56c" stroke-width="0.35"/>`,
  );
  return `<ellipse cx="50" rx="12" ry="3.5" fill="#0007" filter="url(#blur)"/>
    <ellipse cx="52" cy="20" rx="10" ry="4" fill="#231c16"/>
    ${leaves.join('')}
    <path d="M42 20L44 1q8-5 16 0l2 19q-10-7-20 0z" fill="#3c4144"/>`;
}

/** The remodelled surround, with new tile, tub and fixtures. */
export function drawFinishedScene(): string {
  return [
    drawBathroom(NEW_FINISHES),
    drawRectangle(FLOOR, [-42, 86, 30, 125], '#d9d3c6'),
    drawRectangle(FLOOR, [-39, 89, 27, 122], '#f1ede4'),
    drawAtDepth(0, BRASS_FIXTURES + SHELF),
    drawAtDepth(76, TOWEL),
    drawAtDepth(96, drawPlant()),
  ].join('');
}
