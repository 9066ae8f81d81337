import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Column, Row } from './Stacks';
import { Text } from './Text';
import { borderWidths, type ColorName, colors, spacing } from './theme';
import { Touchable } from './Touchable';

interface NavigationRowProps {
  icon: IconComponent;
  label: string;
  detail?: string;
  color?: ColorName;
  onPress: () => void;
}

/** A menu row that opens another screen or a dialog. */
export function NavigationRow({
  icon,
  label,
  detail,
  color,
  onPress,
}: NavigationRowProps): ReactNode {
  return (
    <Touchable
      accessibilityLabel={label}
      accessibilityHint={detail}
      onPress={onPress}
      style={styles.row}
    >
      <Row gap="md">
        <Icon icon={icon} color={color} />
        <Column isFlexible>
          <Text variant="bodyStrong" color={color}>
            {label}
          </Text>
          {!!detail && (
            <Text variant="caption" color="textSecondary">
              {detail}
            </Text>
          )}
        </Column>
        <Icon icon={ChevronRight} color="outline" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: spacing.md,
    borderBottomWidth: borderWidths.thin,
    borderColor: colors.divider,
  },
});
