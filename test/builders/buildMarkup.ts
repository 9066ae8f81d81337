import type { MarkupPoint, MarkupShape } from '../../src/domain/photo/markup';

/** By default a red arrow that points right. */
export function buildMarkupShape(overrides: Partial<MarkupShape> = {}): MarkupShape {
  return {
    type: 'arrow',
    color: 'red',
    points: [
      { x: 100, y: 300 },
      { x: 500, y: 300 },
    ],
    text: '',
    ...overrides,
  };
}

export function buildTextShape(
  text: string,
  center: MarkupPoint = { x: 500, y: 375 },
): MarkupShape {
  return buildMarkupShape({ type: 'text', points: [center], text });
}
