import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';

function tapButton(name: string, { pageY = 600, timeStamp = 0 }) {
  fireEvent.press(screen.getByRole('button', { name }), {
    nativeEvent: { pageX: 180, pageY },
    timeStamp,
  });
}

/** Taps one button at time 0, then replaces it with another. Returns the other's handler. */
function tapAndReplaceButton({ isRepeatable = false } = {}) {
  const onPress = jest.fn();
  render(<Button label="Take photo" isRepeatable onPress={jest.fn()} />);
  tapButton('Take photo', {});
  render(<Button label="Retake" isRepeatable={isRepeatable} onPress={onPress} />);
  return onPress;
}

it.each([
  { timeStamp: 350, pageY: 600, expectedCallCount: 0 },
  { timeStamp: 499, pageY: 631, expectedCallCount: 0 },
  { timeStamp: 500, pageY: 600, expectedCallCount: 1 },
  { timeStamp: 100, pageY: 632, expectedCallCount: 1 },
])(
  'calls onPress $expectedCallCount times for a second tap after $timeStamp ms at y $pageY',
  ({ expectedCallCount, ...tap }) => {
    const onPress = tapAndReplaceButton();

    tapButton('Retake', tap);

    expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
  },
);

it('measures the interval from the last accepted tap', () => {
  const onPress = tapAndReplaceButton();

  tapButton('Retake', { timeStamp: 300 });
  tapButton('Retake', { timeStamp: 600 });

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('accepts a second tap on a repeatable control', () => {
  const onPress = tapAndReplaceButton({ isRepeatable: true });

  tapButton('Retake', { timeStamp: 100 });

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('accepts a screen reader press, which has no coordinates', () => {
  const onPress = tapAndReplaceButton();

  fireEvent.press(screen.getByRole('button', { name: 'Retake' }), {
    nativeEvent: {},
    timeStamp: 1,
  });

  expect(onPress).toHaveBeenCalledTimes(1);
});
