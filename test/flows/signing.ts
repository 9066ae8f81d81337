import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Point } from '../../src/domain/signature/signatureStrokes';
import { buildTouchEvent } from '../builders/buildTouchEvent';
import { enterText, pressButton } from '../userActions';

/** Touches the open pad at `start`, moves through `points` and releases. */
export async function drawStroke(start: Point, ...points: Point[]) {
  const pad = await screen.findByLabelText('Signature pad');
  fireEvent(pad, 'responderGrant', buildTouchEvent(start));
  for (const point of points) fireEvent(pad, 'responderMove', buildTouchEvent(point));
  fireEvent(pad, 'responderRelease');
  // The form validates a changed value asynchronously.
  await act(() => Promise.resolve());
}

export function drawSignature() {
  return drawStroke({ x: 20, y: 120 }, { x: 80, y: 40 }, { x: 140, y: 120 }, { x: 260, y: 40 });
}

/** Signs the open pad as `signerName` and presses Accept. */
export async function signOnPad(signerName: string) {
  await drawSignature();
  await enterText("Signer's name", signerName);
  await pressButton('Accept');
}
