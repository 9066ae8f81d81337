export const MARKUP_COLORS = { red: '#FF3B30', yellow: '#FFD000', white: '#FFFFFF' } as const;

export type MarkupColor = keyof typeof MARKUP_COLORS;

export const MARKUP_SHAPE_TYPES = ['arrow', 'circle', 'freehand', 'text'] as const;

export type MarkupShapeType = (typeof MARKUP_SHAPE_TYPES)[number];

/** Integers from the top left corner of the upright photo, whose long side is 1000 units. */
export interface MarkupPoint {
  x: number;
  y: number;
}

export interface MarkupShape {
  type: MarkupShapeType;
  color: MarkupColor;
  /**
   * An arrow's tail and tip, opposite corners of a circle's bounding box, the vertices of a
   * freehand line, or the center of a text.
   */
  points: MarkupPoint[];
  /** Empty unless `type` is "text". */
  text: string;
}

/** A layer over a photo, in drawing order. It never changes the photo's bytes. */
export type Markup = MarkupShape[];
