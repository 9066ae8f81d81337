import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { flushEffects } from './flushEffects';

type Role = 'button' | 'checkbox' | 'radio' | 'switch' | 'tab';

/** Waits until the control is on screen and enabled, then presses it. */
export async function pressControl(role: Role, name: string | RegExp) {
  // The previous action may still be about to replace the control, which would swallow the press.
  await flushEffects();
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Replaces the text of the field that has `label`. */
export async function enterText(label: string | RegExp, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Opens the date field that has `label` and picks `isoDate`. */
export async function pickDate(label: string, isoDate: string) {
  await pressButton(new RegExp(`^${label}: `));
  fireEvent(screen.getByTestId('date-picker'), 'select', isoDate);
  fireEvent(screen.getByTestId('date-picker'), 'dismiss');
}

export function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}
