import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { type ColorName, MAX_BAR_FONT_SCALE } from './theme';

interface ToolLabelProps {
  icon?: IconComponent;
  /** May be empty. */
  label: string;
  color: ColorName;
}

/** The content of a narrow button: an icon above a label that shrinks rather than break a word. */
export function ToolLabel({ icon, label, color }: ToolLabelProps): ReactNode {
  return (
    <>
      {icon && <Icon icon={icon} color={color} />}
      {label !== '' && (
        <Text
          variant="captionStrong"
          color={color}
          numberOfLines={label.includes(' ') ? 2 : 1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ label: { textAlign: 'center' } });
