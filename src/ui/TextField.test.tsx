import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { TextField, type TextFieldProps } from './TextField';

function renderInput(props: Partial<TextFieldProps>) {
  render(
    <TextField label="Field" content="sentence" value="" onChangeText={jest.fn()} {...props} />,
  );
  return screen.getByLabelText('Field');
}

it.each([
  ['name', { autoCapitalize: 'words', autoCorrect: false, returnKeyType: 'next' }],
  ['email', { inputMode: 'email', autoCapitalize: 'none' }],
  ['phone', { inputMode: 'tel', returnKeyType: 'done' }],
  ['decimal', { inputMode: 'decimal', returnKeyType: 'done', submitBehavior: 'blurAndSubmit' }],
  ['paragraph', { multiline: true, submitBehavior: 'newline' }],
  ['passphrase', { secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false }],
] as const)('configures the keyboard for %s content', (content, expectedProps) => {
  expect(renderInput({ content }).props).toMatchObject(expectedProps);
});

it('moves to the next field on the return key', () => {
  fireEvent(renderInput({}), 'submitEditing');

  expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('next');
});

it.each([
  ['ios', 'announceForAccessibilityWithOptions'],
  ['android', 'announceForAccessibility'],
] as const)('announces its error on %s', (platform, methodName) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const announceSpy = jest.spyOn(AccessibilityInfo, methodName);

  renderInput({ errorMessage: 'Enter a name.' });

  expect(announceSpy.mock.lastCall).toContain('Enter a name.');
});
