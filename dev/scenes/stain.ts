import { range } from 'es-toolkit';

import type { Bounds } from './perspective';

const SPOT_COUNT = 260;

/** Scatters translucent spots within `bounds`, larger and denser towards the centre. */
export function drawStain([minX, minY, maxX, maxY]: Bounds, color: string): string {
  const maxRadius = Math.min(maxX - minX, maxY - minY) / 9;
  const spots = range(SPOT_COUNT).map((index) => {
    const distance = index / SPOT_COUNT;
    const angle = index * index;
    const x = (minX + maxX + (maxX - minX) * distance * Math.cos(angle)) / 2;
    const y = (minY + maxY + (maxY - minY) * distance * Math.sin(angle)) / 2;
    const radius = 0.35 + maxRadius * (1 - distance);
    return `<circle cx="${x.toFixed(1)}" cy="${y.toFixed(1)}" r="${radius.toFixed(2)}"/>`;
  });
  return `<g fill="${color}">${spots.join('')}</g>`;
}
