import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslator } from '../../ui/LocaleContext';
import { Text } from '../../ui/Text';
import { colors, MAX_BAR_FONT_SCALE, spacing, typography } from '../../ui/theme';

/** Covers a bottom corner of a photo that came from the library. */
export function ImportedLabel({ side = 'left' }: { side?: 'left' | 'right' }): ReactNode {
  const t = useTranslator();
  return (
    <Text
      variant="captionStrong"
      color="warning"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      selectable={false}
      style={[styles.label, { [side]: 0 }]}
    >
      {t('Imported')}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    bottom: 0,
    maxWidth: '100%',
    paddingHorizontal: spacing.xs,
    fontSize: typography.overline.fontSize,
    backgroundColor: colors.warningSurface,
  },
});
