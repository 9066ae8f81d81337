import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Modal } from './Modal';
import { Text } from './Text';
import { colors, spacing } from './theme';

interface DialogProps {
  title: string;
  /** Called by Android's Back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** A sheet at the bottom of the screen, within reach of a thumb. It is open while mounted. */
export function Dialog({ title, onClose, children }: DialogProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent animationType="fade" onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.scrim, { paddingTop: insets.top }]}
      >
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          style={styles.sheet}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <Text role="heading" variant="title">
            {title}
          </Text>
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: { flexGrow: 0, backgroundColor: colors.surface },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xl },
});
