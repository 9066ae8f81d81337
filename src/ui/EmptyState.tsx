import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Column } from './Stacks';
import { Text } from './Text';
import { colors, radii, spacing } from './theme';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  /** Says what to do next. */
  message: string;
}

/** Stands in for content that is absent or could not be loaded. */
export function EmptyState({ icon, title, message }: EmptyStateProps): ReactNode {
  return (
    <Column gap="sm" style={styles.container}>
      <View style={styles.iconFrame}>
        <Icon icon={icon} size="iconLarge" />
      </View>
      <Text role="heading" variant="title" style={styles.centered}>
        {title}
      </Text>
      <Text color="textSecondary" style={styles.centered}>
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  iconFrame: {
    marginBottom: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
  centered: { textAlign: 'center' },
});
