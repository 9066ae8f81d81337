import 'react-native-gesture-handler/jestSetup';
import { render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Modal } from './Modal';
import { Screen } from './Screen';
import { Text } from './Text';

function renderScreen(footer: ReactNode) {
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <Screen footer={footer}>
        <Text>Content</Text>
      </Screen>
    </SafeAreaInsetsContext>,
  );
}

it('limits the text scale of the footer', () => {
  renderScreen(<Text>Footer</Text>);

  expect(screen.getByText('Footer')).toHaveProp('maxFontSizeMultiplier', 1.4);
});

it('does not limit the text scale of the content', () => {
  renderScreen(<Text>Footer</Text>);

  expect(screen.getByText('Content').props.maxFontSizeMultiplier).toBeUndefined();
});

it('does not limit the text scale of a modal that the footer opens', () => {
  renderScreen(
    <Modal onClose={jest.fn()}>
      <Text>Consent</Text>
    </Modal>,
  );

  expect(screen.getByText('Consent').props.maxFontSizeMultiplier).toBeUndefined();
});
