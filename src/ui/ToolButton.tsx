import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconComponent } from './Icon';
import { borderWidths, colors, radii, spacing } from './theme';
import { ToolLabel } from './ToolLabel';
import { Touchable } from './Touchable';

const VARIANT_STYLES = StyleSheet.create({
  primary: { backgroundColor: colors.primary, borderColor: colors.text },
  secondary: { backgroundColor: colors.surface, borderColor: colors.text },
  tertiary: { backgroundColor: colors.surfaceMuted, borderColor: colors.surfaceMuted },
  plain: { backgroundColor: colors.surface, borderColor: colors.surface },
});

interface ToolButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  variant?: keyof typeof VARIANT_STYLES;
  /** Makes the button a radio button. */
  isSelected?: boolean;
  isDisabled?: boolean;
}

/** A narrow button with its icon above its label, for a `Row` of three or more. */
export function ToolButton({
  label,
  onPress,
  icon,
  variant = 'secondary',
  isSelected,
  isDisabled = false,
}: ToolButtonProps): ReactNode {
  const enabledColor = isSelected ? 'textOnDark' : 'text';
  const color = isDisabled ? 'textSecondary' : enabledColor;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      accessibilityLabel={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        VARIANT_STYLES[isDisabled ? 'tertiary' : variant],
        isSelected && styles.selected,
      ]}
    >
      <ToolLabel icon={icon} label={label} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xs / 2,
    paddingVertical: spacing.xs,
    borderWidth: borderWidths.thick,
    borderRadius: radii.md,
  },
  selected: { backgroundColor: colors.surfaceDark, borderColor: colors.surfaceDark },
});
