import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal as NativeModal, Platform } from 'react-native';

import { Modal } from './Modal';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['ios', 'slide', 'slide'],
  ['ios', 'fade', 'none'],
  ['android', 'fade', 'fade'],
] as const)('on %s opens a "%s" modal with "%s"', (platform, animationType, expectedType) => {
  jest.replaceProperty(Platform, 'OS', platform);

  render(<Modal animationType={animationType} onClose={jest.fn()} />);

  expect(screen.UNSAFE_getByType(NativeModal).props).toMatchObject({ animationType: expectedType });
});

it.each([
  ['ios', 'none'],
  ['android', 'slide'],
] as const)('on %s closes a "slide" modal with "%s"', (platform, expectedType) => {
  jest.replaceProperty(Platform, 'OS', platform);
  render(<Modal animationType="slide" onClose={jest.fn()} />);

  fireEvent(screen.UNSAFE_getByType(NativeModal), 'show');

  expect(screen.UNSAFE_getByType(NativeModal).props).toMatchObject({ animationType: expectedType });
});
