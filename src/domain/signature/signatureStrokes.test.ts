import { inRange, range } from 'es-toolkit';
import fc from 'fast-check';

import {
  appendPoint,
  calculateDisplayScale,
  formatStrokesPath,
  isSignature,
  normalizeStrokes,
  type Stroke,
} from './signatureStrokes';

function buildStroke(...coordinates: [number, number][]): Stroke {
  return coordinates.map(([x, y]) => ({ x, y }));
}

describe('isSignature', () => {
  it.each([
    ['no stroke', []],
    ['a tap', [buildStroke([50, 50])]],
    ['two distant taps', [buildStroke([10, 10]), buildStroke([300, 150])]],
    ['a scribbled dot', [range(40).map((index) => ({ x: 50 + (index % 2) * 8, y: 50 }))]],
    ['a short mark', [buildStroke([10, 10], [69, 10])]],
  ])('refuses %s', (_name, strokes) => {
    expect(isSignature(strokes)).toBe(false);
  });

  it.each([
    ['one line of 60 dp', [buildStroke([10, 10], [70, 10])]],
    [
      'four separate letters of 12 dp',
      range(0, 64, 16).map((x) => buildStroke([x, 12], [x + 5, 0], [x + 10, 12])),
    ],
    ['an X', [buildStroke([0, 0], [30, 30]), buildStroke([30, 0], [0, 30])]],
  ])('accepts %s', (_name, strokes) => {
    expect(isSignature(strokes)).toBe(true);
  });
});

describe('appendPoint', () => {
  it('ignores a point within 2 dp of the last one', () => {
    expect(appendPoint(buildStroke([10, 10]), { x: 11, y: 11 })).toEqual([{ x: 10, y: 10 }]);
  });
});

describe('formatStrokesPath', () => {
  it('curves through the midpoints', () => {
    const stroke = buildStroke([0, 0], [10, 20], [30, 0]);

    expect(formatStrokesPath([stroke])).toBe('M0 0Q10 20 20 10L30 0');
  });

  it('rounds to one decimal', () => {
    expect(formatStrokesPath([buildStroke([1.26, 2.04], [3.333, 4])])).toBe('M1.3 2L3.3 4');
  });

  it('gives a single point a line of zero length', () => {
    expect(formatStrokesPath([buildStroke([5, 6])])).toBe('M5 6L5 6');
  });
});

describe('normalizeStrokes', () => {
  it.each([
    ['a horizontal line', buildStroke([10, 40], [110, 40]), 'M8 100L592 100'],
    ['a vertical line', buildStroke([40, 10], [40, 110]), 'M300 8L300 192'],
    ['a small diagonal', buildStroke([0, 0], [50, 50]), 'M208 8L392 192'],
    ['a large diagonal', buildStroke([100, 300], [900, 1100]), 'M208 8L392 192'],
  ])('centers %s without distorting it', (_name, stroke, expectedPath) => {
    expect(formatStrokesPath(normalizeStrokes([stroke]))).toBe(expectedPath);
  });

  it.each([
    ['keeps a tap 40 dp', 160, 2],
    ['drops a tap 41 dp', 159, 1],
  ])('%s above the writing', (_name, tapY, expectedStrokeCount) => {
    const strokes = [buildStroke([10, 200], [200, 220]), buildStroke([100, tapY])];

    expect(normalizeStrokes(strokes)).toHaveLength(expectedStrokeCount);
  });

  it('reduces 8,000 points to 800 and the last one', () => {
    const stroke = range(8000).map((index) => ({ x: index % 300, y: index % 170 }));

    expect(normalizeStrokes([stroke]).flat()).toHaveLength(801);
  });

  it('keeps every point of any signature inside the view box', () => {
    const point = fc.record({ x: fc.nat(1200), y: fc.nat(1200) });
    const signature = fc.array(fc.array(point, { minLength: 1 })).filter(isSignature);

    fc.assert(
      fc.property(signature, (strokes) => {
        const points = normalizeStrokes(strokes).flat();

        expect(points.filter(({ x }) => !inRange(x, 600))).toEqual([]);
        expect(points.filter(({ y }) => !inRange(y, 200))).toEqual([]);
      }),
      { seed: 1 },
    );
  });
});

describe('calculateDisplayScale', () => {
  it.each([
    [{ width: 400, height: 400 }, 1],
    [{ width: 400, height: 100 }, 0.5],
    [{ width: 75, height: 100 }, 0.25],
  ])('fits strokes that reach (300, 200) into %j at scale %d', (size, expectedScale) => {
    expect(calculateDisplayScale([buildStroke([10, 10], [300, 200])], size)).toBe(expectedScale);
  });

  it('returns 1 for an empty pad', () => {
    expect(calculateDisplayScale([], { width: 300, height: 200 })).toBe(1);
  });
});
