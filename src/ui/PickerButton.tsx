import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { inputStyles } from './Field';
import { Icon } from './Icon';
import { Row } from './Stacks';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerButtonProps {
  label: string;
  valueText: string;
  onPress: () => void;
}

/** Looks like an input, shows the current value, and opens a picker. */
export function PickerButton({ label, valueText, onPress }: PickerButtonProps): ReactNode {
  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      accessibilityLabel={`${label}: ${valueText}`}
      onPress={openPicker}
      style={inputStyles.box}
    >
      <Row isJustified>
        <Text>{valueText}</Text>
        <Icon icon={ChevronDown} />
      </Row>
    </Touchable>
  );
}
