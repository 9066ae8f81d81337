import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/Text';
import { colors, MAX_BAR_FONT_SCALE, spacing } from '../../ui/theme';

interface PhotoTagProps {
  label: string;
  side?: 'left' | 'right';
}

/** A label over a top corner of a photo. */
export function PhotoTag({ label, side = 'left' }: PhotoTagProps): ReactNode {
  return (
    <View style={[styles.tag, styles[side]]}>
      <Text
        variant="overline"
        color="textOnDark"
        selectable={false}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    position: 'absolute',
    top: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs / 2,
    backgroundColor: colors.surfaceDark,
  },
  left: { left: 0 },
  right: { right: 0 },
});
