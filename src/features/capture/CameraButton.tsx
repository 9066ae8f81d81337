import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from '../../ui/Icon';
import { colors, radii, sizes, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { CameraText } from './CameraText';

interface CameraButtonProps {
  icon: IconComponent;
  /** A short word below the icon. */
  label?: string;
  accessibilityLabel: string;
  /** Makes the control a switch. */
  isOn?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function CameraButton({
  icon,
  label,
  accessibilityLabel,
  isOn,
  isDisabled = false,
  onPress,
}: CameraButtonProps): ReactNode {
  const enabledColor = isOn ? 'text' : 'textOnDark';
  const color = isDisabled ? 'outline' : enabledColor;
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      accessibilityLabel={accessibilityLabel}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isOn && styles.on]}
    >
      <Icon icon={icon} color={color} />
      {!!label && <CameraText color={color}>{label}</CameraText>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.primaryAction,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceDarkRaised,
  },
  on: { backgroundColor: colors.surface },
});
