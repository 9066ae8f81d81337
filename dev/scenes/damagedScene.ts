import { range } from 'es-toolkit';

import { drawBeforeScene } from './beforeScene';
import { drawAtDepth } from './perspective';
import { drawStain } from './stain';

const OPENING_PATH = 'M-75 45V133h10v11h17l5 11h22v-11h15l7-11h11v-11h11v-16l11-6v-22h11V56l-4-11z';
const STUD_POSITIONS_CM = [-75, -54, -15, 20];

const LEAKING_PIPES = `<g fill="url(#copper)" filter="url(#shadow)">
    <rect x="-45" y="45" width="2.2" height="53"/>
    <rect x="-21" y="45" width="2.2" height="53"/>
    <rect x="-33" y="70" width="2.2" height="86"/>
    <g fill="url(#brass)">
      <rect x="-45" y="96" width="26" height="4"/>
      <circle cx="-44" cy="98" r="3.2"/>
      <circle cx="-20" cy="98" r="3.2"/>
      <circle cx="-32" cy="71" r="2.4"/>
    </g>
    <path d="M-22.4 96h5l-0.8-7l-1.2-6l-1.4 5l-1.2-2z" fill="#5fb09a"/>
    <path d="M-17.6 86V48" stroke="#cfeaf5" stroke-width="0.8" stroke-dasharray="1 6" stroke-linecap="round"/>
  </g>`;

const BUCKET = `<ellipse cx="47" rx="17" ry="4" fill="#0008" filter="url(#blur)"/>
  <path d="M35 33L38 1q12-8 24 0l3 32z" fill="#dd6a1c"/>
  <path d="M57 33L56-2l6 3l3 32z" fill="#0002"/>
  <ellipse cx="50" cy="33" rx="15" ry="6" fill="#6e3310" stroke="#f08a3c" stroke-width="1.4"/>
  <path d="M40 30l2 10l9-2l-1-10zM52 28l2 8l8-1l-2-5z" fill="#d4ac9f"/>
  <path d="M35 29q15-26 30 0" fill="none" stroke="#d5d8d8" stroke-width="0.6"/>`;

function drawStud(x: number): string {
  return `<rect x="${x}" y="45" width="6" height="112" fill="url(#rotten-wood)"/>
    <path d="M${x + 7} 45v112" stroke="#0007" stroke-width="2"/>
    <path d="M${x + 2} 45q1.5 30 0 55t0 57m2 0q1-40 0-60t0-52" fill="none" stroke="#0003" stroke-width="0.25"/>`;
}

function drawWallOpening(): string {
  const boardJoints = range(52, 156, 14).map((y) => `M-76 ${y}h122`);
  return `<clipPath id="opening"><path d="${OPENING_PATH}"/></clipPath>
    <g clip-path="url(#opening)">
      <path d="${OPENING_PATH}" fill="#634a33"/>
      <path d="${boardJoints.join('')}" stroke="#2a1d12" stroke-width="0.7"/>
      ${drawStain([-76, 70, -46, 170], '#c9a65080')}
      ${drawStain([-14, 78, 26, 160], '#c9a65080')}
      ${STUD_POSITIONS_CM.map(drawStud).join('')}
      ${drawStain([-80, 20, 34, 92], '#10130c38')}
      ${drawStain([-17, 48, -7, 76], '#b6bd9826')}
      ${LEAKING_PIPES}
      <path d="${OPENING_PATH}" fill="none" stroke="#000a" stroke-width="5" filter="url(#blur)"/>
    </g>
    <path d="${OPENING_PATH}" fill="none" stroke="#d9d2c2" stroke-width="1.1"/>`;
}

function drawTileFragment(index: number): string {
  const x = -22 + 48 * Math.sin(index * index);
  return drawAtDepth(
    81 + index,
    `<path d="M-4-3h8l-2 4l-6 3z" transform="translate(${x} 1) scale(1 0.6) rotate(${index * 67})"
      fill="${index % 3 === 0 ? '#d9d2c2' : '#d4ac9f'}" stroke="#0006" stroke-width="0.3"/>`,
  );
}

/** The wall opened up, with a leaking valve and rotten studs. */
export function drawDamagedScene(): string {
  return [
    drawBeforeScene(),
    drawAtDepth(0, drawWallOpening()),
    ...range(26).map(drawTileFragment),
    drawAtDepth(98, BUCKET),
  ].join('');
}
