import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import type { ColorName } from './theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconComponent;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorName;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color,
}: IconButtonProps): ReactNode {
  return (
    <Touchable accessibilityLabel={accessibilityLabel} onPress={onPress} style={styles.button}>
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
