import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { borderWidths, type ColorName, colors, radii, sizes, spacing } from './theme';
import { Touchable } from './Touchable';

interface ButtonColors {
  color: ColorName;
  backgroundColor: string;
  borderColor: string;
}

const VARIANT_COLORS = {
  primary: { color: 'text', backgroundColor: colors.primary, borderColor: colors.text },
  secondary: { color: 'text', backgroundColor: colors.surface, borderColor: colors.text },
  secondaryOnDark: {
    color: 'textOnDark',
    backgroundColor: colors.surfaceDark,
    borderColor: colors.textOnDark,
  },
  danger: { color: 'danger', backgroundColor: colors.surface, borderColor: colors.danger },
  tertiary: {
    color: 'text',
    backgroundColor: colors.surfaceMuted,
    borderColor: colors.surfaceMuted,
  },
} satisfies Record<string, ButtonColors>;

const DISABLED_COLORS: ButtonColors = {
  color: 'textSecondary',
  backgroundColor: colors.surfaceMuted,
  borderColor: colors.divider,
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has at most one "primary" button. */
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconComponent;
  /** Needed only when `label` is ambiguous out of context. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isPending?: boolean;
  /** See `Touchable`. */
  isRepeatable?: boolean;
  /** Shares the width of a `Row` with its siblings. */
  canGrow?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  accessibilityLabel = label,
  isDisabled = false,
  isPending = false,
  isRepeatable,
  canGrow = false,
}: ButtonProps): ReactNode {
  const { color, ...surfaceStyle } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[
        styles.button,
        surfaceStyle,
        variant === 'primary' && styles.primary,
        canGrow && styles.growing,
      ]}
    >
      {isPending && <ActivityIndicator color={colors[color]} />}
      {!isPending && icon && <Icon icon={icon} color={color} />}
      <Text
        variant={variant === 'primary' ? 'heading' : 'bodyStrong'}
        color={color}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    maxWidth: '100%',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: borderWidths.thick,
    borderRadius: radii.md,
  },
  primary: { minHeight: sizes.primaryAction },
  growing: { flexGrow: 1 },
  label: { textAlign: 'center' },
});
