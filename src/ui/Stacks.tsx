import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from './theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

interface RowProps extends ColumnProps {
  /** Moves children that do not fit, as with large text, to the next line. */
  canWrap?: boolean;
  /** Pushes the first and last child to the edges. */
  isJustified?: boolean;
}

export function Column({ gap, isFlexible, style, ...props }: ColumnProps): ReactNode {
  return (
    <View style={[gap && { gap: spacing[gap] }, isFlexible && styles.flexible, style]} {...props} />
  );
}

export function Row({ gap = 'sm', canWrap, isJustified, style, ...props }: RowProps): ReactNode {
  return (
    <Column
      gap={gap}
      style={[styles.row, canWrap && styles.wrapping, isJustified && styles.justified, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  justified: { justifyContent: 'space-between' },
});
