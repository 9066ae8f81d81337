import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Column } from './Stacks';
import { Text } from './Text';
import { colors, spacing } from './theme';

export function LoadingState({ message }: { message: string }): ReactNode {
  return (
    <Column accessible aria-busy gap="md" style={styles.container}>
      <ActivityIndicator size="large" color={colors.text} />
      <Text color="textSecondary">{message}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
});
