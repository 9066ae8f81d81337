import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Row } from './Stacks';
import { Text } from './Text';
import { colors, radii, spacing, type Tone, tones } from './theme';

export interface StatusChipProps {
  label: string;
  tone: Tone;
  icon?: IconComponent;
}

export function StatusChip({ label, tone, icon }: StatusChipProps): ReactNode {
  const { color, backgroundColor } = tones[tone];
  return (
    <Row gap="xs" style={[styles.chip, { backgroundColor: colors[backgroundColor] }]}>
      {icon && <Icon icon={icon} color={color} size="iconSmall" />}
      <Text variant="overline" color={color}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
  },
});
