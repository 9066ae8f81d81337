import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Row } from '../../../ui/Stacks';

const MIN_FIELD_WIDTH = 130;

/** Two short fields side by side, or stacked when the system text is large. */
export function FieldPair({ children }: { children: [ReactNode, ReactNode] }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const fieldStyle = [styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }];
  return (
    <Row canWrap gap="md">
      <View style={fieldStyle}>{children[0]}</View>
      <View style={fieldStyle}>{children[1]}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1, alignSelf: 'flex-start' },
});
