import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { Column, Row } from './Stacks';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROLE_ICONS = {
  radio: { selectedIcon: CircleCheck, unselectedIcon: Circle },
  checkbox: { selectedIcon: SquareCheck, unselectedIcon: Square },
};

interface SelectionRowProps {
  role: keyof typeof ROLE_ICONS;
  label: string;
  detail?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function SelectionRow({
  role,
  label,
  detail,
  isSelected,
  onPress,
}: SelectionRowProps): ReactNode {
  const { selectedIcon, unselectedIcon } = ROLE_ICONS[role];
  return (
    <Touchable
      role={role}
      accessibilityLabel={label}
      accessibilityHint={detail}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <Row gap="md">
        <Icon
          icon={isSelected ? selectedIcon : unselectedIcon}
          color={isSelected ? 'text' : 'outline'}
        />
        <Column isFlexible>
          <Text variant={isSelected ? 'bodyStrong' : 'body'}>{label}</Text>
          {!!detail && (
            <Text variant="caption" color="textSecondary">
              {detail}
            </Text>
          )}
        </Column>
      </Row>
    </Touchable>
  );
}
