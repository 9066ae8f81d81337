import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from './Stacks';
import { Text } from './Text';
import { colors, radii, spacing } from './theme';

interface ProgressBarProps {
  label: string;
  /** 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactNode {
  const percentage = Math.round(fraction * 100);
  return (
    <Column
      accessible
      role="progressbar"
      accessibilityLabel={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      gap="sm"
    >
      <Row isJustified>
        <Text variant="bodyStrong">{label}</Text>
        <Text style={styles.percentage}>{percentage}%</Text>
      </Row>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percentage}%` }]} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  percentage: { flexShrink: 0 },
  track: { overflow: 'hidden', borderRadius: radii.sm, backgroundColor: colors.divider },
  fill: { height: spacing.md, backgroundColor: colors.text },
});
