import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconComponent } from '../../../ui/Icon';
import { colors, radii, sizes, spacing } from '../../../ui/theme';
import { ToolLabel } from '../../../ui/ToolLabel';
import { Touchable } from '../../../ui/Touchable';

/** `label` is a short word below the icon. A button without one needs `accessibilityLabel`. */
type CameraButtonLabels =
  | { label: string; accessibilityLabel?: string }
  | { label?: undefined; accessibilityLabel: string };

interface CameraButtonProps {
  icon?: IconComponent;
  /** Makes the control a switch. */
  isOn?: boolean;
  isDisabled?: boolean;
  /** See `Touchable`. */
  isRepeatable?: boolean;
  onPress: () => void;
}

export function CameraButton({
  icon,
  label = '',
  accessibilityLabel = label,
  isOn,
  isDisabled = false,
  isRepeatable,
  onPress,
}: CameraButtonProps & CameraButtonLabels): ReactNode {
  const enabledColor = isOn ? 'text' : 'textOnDark';
  const color = isDisabled ? 'outline' : enabledColor;
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      accessibilityLabel={accessibilityLabel}
      aria-checked={isOn}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[styles.button, !!label && styles.labeled, isOn && styles.on]}
    >
      <ToolLabel icon={icon} label={label} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.scrim,
  },
  labeled: { minWidth: sizes.primaryAction },
  on: { backgroundColor: colors.surface },
});
