import type { Point } from '../../src/domain/signature/signatureStrokes';

const VIEW_PAGE_POSITION = { x: 16, y: 240 };

/** A responder event for one finger at a position relative to the touched view. */
export function buildTouchEvent({ x, y }: Point, identifier = '0') {
  const touch = {
    identifier,
    locationX: x,
    locationY: y,
    pageX: VIEW_PAGE_POSITION.x + x,
    pageY: VIEW_PAGE_POSITION.y + y,
  };
  return { nativeEvent: { ...touch, touches: [touch], changedTouches: [touch] } };
}
