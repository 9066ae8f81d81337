import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { borderWidths, colors, radii, spacing } from './theme';
import { Touchable } from './Touchable';

export function Card({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.card}>{children}</View>;
}

interface TouchableCardProps {
  /** Replaces the card's content for screen readers, so it must hold the same facts. */
  accessibilityLabel: string;
  onPress: () => void;
  children: ReactNode;
}

export function TouchableCard(props: TouchableCardProps): ReactNode {
  return <Touchable style={[styles.card, styles.touchable]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: borderWidths.thick,
    borderColor: colors.divider,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  touchable: { borderColor: colors.text },
});
