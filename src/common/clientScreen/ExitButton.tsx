import { type ReactNode, useState } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';

import { useTranslator } from '../../ui/LocaleContext';
import { Text } from '../../ui/Text';
import { borderWidths, colors, radii, sizes, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useClientSession } from './ClientSessionContext';

const HOLD_DURATION_MS = 700;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

interface ExitButtonProps {
  label: string;
  isPrimary?: boolean;
  /** Shows whatever follows the client's screens. */
  onExit: () => void;
}

/**
 * Ends the `ClientSession` when it is held, or activated by assistive technology. A tap asks
 * first, which also serves anyone who cannot hold.
 */
export function ExitButton({ label, isPrimary = false, onExit }: ExitButtonProps): ReactNode {
  const t = useTranslator();
  const { exitSession, requestExit } = useClientSession();
  const [progress] = useState(() => new Animated.Value(0));

  function startProgress(): void {
    Animated.timing(progress, {
      toValue: 1,
      duration: HOLD_DURATION_MS,
      easing: Easing.linear,
      useNativeDriver: false,
    }).start();
  }

  return (
    <Touchable
      accessibilityLabel={label}
      accessibilityHint={t('For the contractor. Leaves this screen.')}
      // Android reports activation as an action, and iOS as a tap.
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => exitSession(onExit)}
      onAccessibilityTap={() => exitSession(onExit)}
      delayLongPress={HOLD_DURATION_MS}
      onPressIn={startProgress}
      onPressOut={() => progress.setValue(0)}
      onPress={() => requestExit(onExit)}
      onLongPress={() => exitSession(onExit)}
      style={[styles.button, isPrimary && styles.primary]}
    >
      <Text variant="bodyStrong" selectable={false}>
        {label}
      </Text>
      <Text variant="caption" selectable={false}>
        {t('Press and hold')}
      </Text>
      <Animated.View style={[styles.progress, { transform: [{ scaleX: progress }] }]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    alignItems: 'center',
    minHeight: sizes.primaryAction,
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: borderWidths.thick,
    borderColor: colors.text,
    borderRadius: radii.md,
  },
  primary: { backgroundColor: colors.primary },
  progress: { ...StyleSheet.absoluteFill, transformOrigin: 'left', backgroundColor: colors.scrim },
});
