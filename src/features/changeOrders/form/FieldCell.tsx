import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

interface FieldCellProps {
  /** In dp at the default text size. */
  minWidth: number;
  children: ReactNode;
}

/** One short field in a wrapping `Row`. It moves to its own line when the system text is large. */
export function FieldCell({ minWidth, children }: FieldCellProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return <View style={[styles.cell, { flexBasis: minWidth * fontScale }]}>{children}</View>;
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexShrink: 1, alignSelf: 'flex-start' },
});
