import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import type { Point } from '../../src/domain/signature/signatureStrokes';
import { buildTouchEvent } from '../builders/buildTouchEvent';
import { enterText, pressButton } from '../userActions';

const PAD_HEIGHT = 220;

/** The pad is turned 90° clockwise, and touches are reported along the screen's axes. */
export function buildPadTouchEvent({ x, y }: Point, identifier?: string) {
  return buildTouchEvent({ x: PAD_HEIGHT - y, y: x }, identifier);
}

/** Touches the open pad at `start`, moves through `points` and releases. */
export async function drawStroke(start: Point, ...points: Point[]) {
  const pad = await screen.findByLabelText('Signature pad');
  fireEvent(pad, 'responderGrant', buildPadTouchEvent(start));
  for (const point of points) fireEvent(pad, 'responderMove', buildPadTouchEvent(point));
  fireEvent(pad, 'responderRelease');
  // The form validates a changed value asynchronously.
  await act(() => Promise.resolve());
}

export function drawSignature() {
  return drawStroke({ x: 20, y: 120 }, { x: 80, y: 40 }, { x: 140, y: 120 }, { x: 260, y: 40 });
}

/** The pad opens on the name field only when it has no name. */
export async function enterSignerName(signerName: string) {
  await screen.findByLabelText(/^(Signature pad|Signer's name)$/);
  if (screen.queryByLabelText('Signature pad')) await pressButton(/Change the name$/);
  await enterText("Signer's name", signerName);
  await pressButton('Continue');
}

/** Signs the open pad as `signerName` and presses Accept. */
export async function signOnPad(signerName: string) {
  await enterSignerName(signerName);
  await drawSignature();
  await pressButton('Accept');
}

/** Presses and holds the button that ends a client's screen. */
export async function holdExitButton(name: string) {
  await userEvent.longPress(await screen.findByRole('button', { name }), { duration: 750 });
}
