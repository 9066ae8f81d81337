import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslator } from '../../ui/LocaleContext';
import { Column, Row } from '../../ui/Stacks';
import { Text } from '../../ui/Text';
import { colors, MAX_BAR_FONT_SCALE, spacing } from '../../ui/theme';
import { AppMark } from './AppMark';

/** Cancels the screen's padding to meet the header, so it must be the first child. */
export function WelcomeBanner(): ReactNode {
  const t = useTranslator();
  return (
    <Row gap="lg" style={styles.banner}>
      <Column accessible gap="xs" isFlexible>
        <Text variant="title" color="primary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {t('Prove the work.\nGet paid for extras.')}
        </Text>
        <Text
          variant="caption"
          color="textSecondaryOnDark"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {t('No account or signal needed.\nEncrypted on this phone.')}
        </Text>
      </Column>
      <AppMark />
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginTop: -spacing.lg,
    marginHorizontal: -spacing.lg,
    padding: spacing.lg,
    backgroundColor: colors.surfaceDarkRaised,
  },
});
