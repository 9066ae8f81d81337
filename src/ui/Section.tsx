import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from './Stacks';
import { Text } from './Text';
import { borderWidths, colors, spacing } from './theme';

interface SectionProps {
  title: string;
  /** Omit it for rows that have their own padding. */
  gap?: keyof typeof spacing;
  children?: ReactNode;
}

export function Section({ title, gap, children }: SectionProps): ReactNode {
  return (
    <Column gap={gap}>
      <View style={styles.heading}>
        <Text role="heading" variant="overline">
          {title}
        </Text>
      </View>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderBottomWidth: borderWidths.thick,
    borderColor: colors.text,
  },
});
