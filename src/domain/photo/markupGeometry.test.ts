import fc from 'fast-check';
import { buildMarkupShape, buildTextShape } from '../../../test/builders/buildMarkup';
import { calculateMarkupGeometry, calculateMarkupSize } from './markupGeometry';

const LANDSCAPE = { widthPx: 4032, heightPx: 3024 };

it.each([
  { widthPx: 4032, heightPx: 3024, expected: { width: 1000, height: 750 } },
  { widthPx: 3024, heightPx: 4032, expected: { width: 750, height: 1000 } },
])('scales $widthPx × $heightPx px to a long side of 1000 units', ({ expected, ...imageSize }) => {
  expect(calculateMarkupSize(imageSize)).toEqual(expected);
});

it.each([
  {
    type: 'arrow',
    end: { x: 500, y: 100 },
    expected: 'M100 100L500 100M447 129L500 100M447 71L500 100',
  },
  {
    type: 'circle',
    end: { x: 500, y: 300 },
    expected: 'M100 200A200 100 0 1 0 500 200A200 100 0 1 0 100 200Z',
  },
  { type: 'freehand', end: { x: 500, y: 300 }, expected: 'M100 100L100 100L500 300' },
] as const)('draws $type as a colored stroke over a dark one', ({ type, end, expected }) => {
  const shape = buildMarkupShape({ type, points: [{ x: 100, y: 100 }, end] });

  expect(calculateMarkupGeometry([shape], LANDSCAPE).strokes).toMatchObject([
    { pathData: expected, color: '#14171A' },
    { pathData: expected, color: '#FF3B30' },
  ]);
});

it.each([
  {
    text: 'Rotten sill plate behind the bathtub',
    expected: ['Rotten sill plate behind the', 'bathtub'],
  },
  { text: 'W'.repeat(20), expected: ['W'.repeat(15), 'W'.repeat(5)] },
])('wraps "$text"', ({ text, expected }) => {
  const [label] = calculateMarkupGeometry([buildTextShape(text)], LANDSCAPE).labels;

  expect(label?.lines.map((line) => line.text)).toEqual(expected);
});

it('keeps a label on the photo for any text and position', () => {
  const centers = fc.record({ x: fc.nat(1000), y: fc.nat(750) });
  fc.assert(
    fc.property(fc.string({ maxLength: 60, size: 'max' }), centers, (text, center) => {
      const { labels } = calculateMarkupGeometry([buildTextShape(text, center)], LANDSCAPE);
      const margins = labels.flatMap(({ box }) => [
        box.x,
        box.y,
        1000 - box.x - box.width,
        750 - box.y - box.height,
      ]);

      expect(margins).toHaveLength(4);
      expect(Math.min(...margins)).toBeGreaterThanOrEqual(0);
    }),
    { seed: 1 },
  );
});
