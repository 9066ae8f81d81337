import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/Stacks';
import { Text } from '../../ui/Text';
import { colors, spacing } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';

interface CameraMessageProps {
  title: string;
  /** Says what to do next. */
  message: string;
  /** Buttons. */
  children: ReactNode;
}

/** Fills the dark area of a camera that cannot be shown. */
export function CameraMessage({ title, message, children }: CameraMessageProps): ReactNode {
  useAnnouncement(title);
  return (
    <ScrollView style={styles.surface} contentContainerStyle={styles.content}>
      <Column gap="md" style={styles.summary}>
        <Icon icon={CameraOff} color="textOnDark" size="iconLarge" />
        <Text role="heading" variant="title" color="textOnDark" style={styles.centered}>
          {title}
        </Text>
        <Text color="textSecondaryOnDark" style={styles.centered}>
          {message}
        </Text>
      </Column>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, backgroundColor: colors.surfaceCamera },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  centered: { textAlign: 'center' },
});
