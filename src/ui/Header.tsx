import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { useTranslator } from './LocaleContext';
import { Column, Row } from './Stacks';
import { Text } from './Text';
import { colors, MAX_BAR_FONT_SCALE, sizes, spacing } from './theme';

interface HeaderProps {
  title: string;
  maxTitleLineCount?: number;
  subtitle?: string;
  /** Shows a Back button. */
  onBack?: () => void;
  /** Icon buttons, in the colour "textOnDark". */
  actions?: ReactNode;
}

/** The dark bar at the top of a screen. It extends under the status bar. */
export function Header({
  title,
  maxTitleLineCount = 2,
  subtitle,
  onBack,
  actions,
}: HeaderProps): ReactNode {
  const t = useTranslator();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <Row gap="xs" style={styles.bar}>
        {onBack && (
          <IconButton
            icon={ArrowLeft}
            accessibilityLabel={t('Back')}
            color="textOnDark"
            onPress={onBack}
          />
        )}
        <Column isFlexible style={!onBack && styles.indented}>
          <Text
            role="heading"
            variant="title"
            color="textOnDark"
            numberOfLines={maxTitleLineCount}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </Text>
          {!!subtitle && (
            <Text
              variant="caption"
              color="textSecondaryOnDark"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {subtitle}
            </Text>
          )}
        </Column>
        {actions}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.surfaceDark },
  bar: { minHeight: sizes.primaryAction, padding: spacing.xs },
  indented: { paddingStart: spacing.md },
});
