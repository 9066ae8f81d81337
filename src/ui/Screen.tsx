import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MaxFontScaleContext } from './MaxFontScaleContext';
import { borderWidths, colors, MAX_BAR_FONT_SCALE, spacing } from './theme';

/** Room below the text cursor for the rest of its field and one line of error text. */
const FIELD_CLEARANCE = 48;

interface ScreenProps {
  /** A `Header`. A tab omits it, because its layout has one. */
  header?: ReactNode;
  /** The main actions. They stay above the home indicator and the keyboard. */
  footer?: ReactNode;
  /** False for a child that scrolls itself or fills the screen; it then gets no padding. */
  isScrollable?: boolean;
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
  /** The room in dp between the text cursor and the footer while the keyboard is open. */
  fieldClearance?: number;
  isDark?: boolean;
  children: ReactNode;
}

/** Owns the safe areas, scrolling and keyboard avoidance of every screen. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  scrollViewRef,
  fieldClearance = FIELD_CLEARANCE,
  isDark = false,
  children,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const surfaceStyle = isDark ? styles.dark : styles.light;
  return (
    <View style={[styles.flexible, surfaceStyle, { paddingBottom: insets.bottom }]}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          style={styles.flexible}
          contentContainerStyle={styles.content}
          bottomOffset={footerHeight + fieldClearance}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.flexible}>{children}</View>
      )}
      {!!footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            style={[styles.footer, surfaceStyle]}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{footer}</MaxFontScaleContext>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  light: { backgroundColor: colors.surface, borderColor: colors.divider },
  dark: { backgroundColor: colors.surfaceCamera, borderColor: colors.surfaceDarkRaised },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: borderWidths.thin,
  },
});
