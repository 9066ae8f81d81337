import { fireEvent, render, screen } from '@testing-library/react-native';

import { buildTouchEvent } from '../../../test/builders/buildTouchEvent';
import { SplitSlider } from './SplitSlider';

function renderSlider() {
  render(<SplitSlider size={{ width: 400, height: 300 }} before={null} after={null} />);
  return screen.getByRole('adjustable', { name: 'Before and After divider' });
}

it.each([
  [100, '25% Before'],
  [-30, '0% Before'],
  [450, '100% Before'],
])('follows a drag to x = %d on a width of 400', (x, expectedText) => {
  const slider = renderSlider();

  fireEvent(slider, 'responderGrant', buildTouchEvent({ x: 200, y: 50 }));
  fireEvent(slider, 'responderMove', buildTouchEvent({ x, y: 50 }));

  expect(slider).toHaveAccessibilityValue({ text: expectedText });
});

it.each([
  ['increment', '60% Before'],
  ['decrement', '40% Before'],
])("moves one step on a screen reader's %s action", (actionName, expectedText) => {
  const slider = renderSlider();

  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });

  expect(slider).toHaveAccessibilityValue({ text: expectedText });
});
