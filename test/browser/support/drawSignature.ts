import type { Page } from '@playwright/test';

interface Word {
  /** As a fraction of the pad's width, like each of `letterHeights`. */
  startX: number;
  /** A negative height is a descender. */
  letterHeights: number[];
}

const WORDS_BY_ROLE: Record<'client' | 'contractor', Word[]> = {
  client: [
    { startX: 0.08, letterHeights: [0.24, 0.06, 0.05, 0.07] },
    { startX: 0.42, letterHeights: [0.2, 0.15, 0.05, -0.1, 0.06, 0.17] },
  ],
  contractor: [
    { startX: 0.1, letterHeights: [0.22, 0.05, 0.06] },
    { startX: 0.4, letterHeights: [0.25, 0.05, 0.15, 0.06, -0.11, 0.06] },
  ],
};
const LETTER_WIDTH = 0.072;
const POINTS_PER_LETTER = 10;
const WRITING_SCALE = 0.7;
const SLANT = 0.35;
const BASELINE_HEIGHT_FRACTION = 0.66;

/** Each letter is one slanted loop. Coordinates are in pad widths, and y is up from the baseline. */
function listWordPoints({ startX, letterHeights }: Word) {
  return letterHeights.flatMap((height, letterIndex) =>
    Array.from({ length: POINTS_PER_LETTER }, (_value, pointIndex) => {
      const fraction = (pointIndex + 1) / POINTS_PER_LETTER;
      const angleRad = 2 * Math.PI * fraction;
      const y = (height * (1 - Math.cos(angleRad))) / 2;
      const loopOffset = 0.2 * Math.abs(height) * Math.sin(angleRad);
      return { x: startX + (letterIndex + fraction) * LETTER_WIDTH + loopOffset + SLANT * y, y };
    }),
  );
}

/** Draws two cursive words on the open signature pad with the mouse. Each role has its own. */
export async function drawSignature(page: Page, role: keyof typeof WORDS_BY_ROLE = 'client') {
  const pad = page.getByLabel('Signature pad');
  // `hover` waits until the modal has stopped sliding in, and scrolls a narrow window meanwhile.
  await pad.hover();
  await page.evaluate(() => window.scrollTo(0, 0));
  const box = await pad.boundingBox();
  if (!box) throw new Error('The signature pad has no bounding box');

  // The pad is turned 90° clockwise, so writing runs down the page.
  const baselineX = box.x + box.width * (1 - BASELINE_HEIGHT_FRACTION);
  const padWidth = box.height * WRITING_SCALE;
  for (const word of WORDS_BY_ROLE[role]) {
    await page.mouse.move(baselineX, box.y + word.startX * padWidth);
    await page.mouse.down();
    for (const { x, y } of listWordPoints(word)) {
      await page.mouse.move(baselineX + y * padWidth, box.y + x * padWidth);
    }
    await page.mouse.up();
  }
}
