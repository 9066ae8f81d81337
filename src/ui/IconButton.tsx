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
  /** See `Touchable`. */
  isRepeatable?: boolean;
}

export function IconButton({ icon, color, ...props }: IconButtonProps): ReactNode {
  return (
    <Touchable {...props} style={styles.button}>
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
