import { buildMarkupShape } from '../../../test/builders/buildMarkup';
import { completeShape, convertToMarkupPoint, extendShape } from './markupEditing';

const SIZE = { width: 1000, height: 750 };

it.each([
  { position: { x: 180, y: 90 }, expected: { x: 500, y: 250 } },
  { position: { x: -20, y: 400 }, expected: { x: 0, y: 750 } },
])('converts $position in a 360 dp view to $expected', ({ position, expected }) => {
  expect(convertToMarkupPoint(position, 360, SIZE)).toEqual(expected);
});

describe('extendShape', () => {
  const start = { x: 0, y: 0 };
  const middle = { x: 50, y: 0 };
  const end = { x: 90, y: 0 };

  it.each([
    { type: 'arrow', expected: [start, end] },
    { type: 'circle', expected: [start, end] },
    { type: 'freehand', expected: [start, middle, end] },
    { type: 'text', expected: [end] },
  ] as const)('keeps the points that define $type', ({ type, expected }) => {
    const shape = buildMarkupShape({ type, points: [start, middle] });

    expect(extendShape(shape, end).points).toEqual(expected);
  });

  it('adds no freehand vertex within 8 units of the last', () => {
    const shape = buildMarkupShape({ type: 'freehand', points: [start] });

    expect(extendShape(shape, { x: 7, y: 0 }).points).toEqual([start]);
  });
});

describe('completeShape', () => {
  it.each([
    {
      name: 'an arrow to a tap at the top left',
      type: 'arrow',
      points: [{ x: 10, y: 10 }],
      expected: [
        { x: 150, y: 150 },
        { x: 10, y: 10 },
      ],
    },
    {
      name: 'an arrow to a tap at the bottom right',
      type: 'arrow',
      points: [{ x: 990, y: 740 }],
      expected: [
        { x: 850, y: 600 },
        { x: 990, y: 740 },
      ],
    },
    {
      name: 'a circle around a tap',
      type: 'circle',
      points: [{ x: 300, y: 300 }],
      expected: [
        { x: 200, y: 200 },
        { x: 400, y: 400 },
      ],
    },
    {
      name: 'a circle on a horizontal drag',
      type: 'circle',
      points: [
        { x: 100, y: 300 },
        { x: 500, y: 300 },
      ],
      expected: [
        { x: 100, y: 100 },
        { x: 500, y: 500 },
      ],
    },
  ] as const)('returns $name', ({ type, points, expected }) => {
    const shape = buildMarkupShape({ type, points: [...points] });

    expect(completeShape(shape, SIZE).points).toEqual(expected);
  });

  it.each(['arrow', 'circle'] as const)('leaves a diagonally dragged %s unchanged', (type) => {
    const shape = buildMarkupShape({
      type,
      points: [
        { x: 100, y: 100 },
        { x: 400, y: 300 },
      ],
    });

    expect(completeShape(shape, SIZE)).toEqual(shape);
  });
});
