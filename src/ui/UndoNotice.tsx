import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from './Button';
import { IconButton } from './IconButton';
import { useTranslator } from './LocaleContext';
import { Column, Row } from './Stacks';
import { Text } from './Text';
import { colors, radii, spacing } from './theme';
import { useAnnouncement } from './useAnnouncement';

interface UndoNoticeProps {
  /** Says what was removed. */
  message: string;
  onUndo: () => void;
  onDismiss: () => void;
}

/**
 * Offers to reverse a removal. It has no timeout, because its disappearance would move the
 * controls around it while the user is aiming at one.
 */
export function UndoNotice({ message, onUndo, onDismiss }: UndoNoticeProps): ReactNode {
  const t = useTranslator();
  useAnnouncement(message);
  return (
    <Row gap="xs" style={styles.notice}>
      <Column isFlexible>
        <Text variant="captionStrong" color="textOnDark" numberOfLines={3}>
          {message}
        </Text>
      </Column>
      <Column>
        <Button variant="secondaryOnDark" icon={Undo2} label={t('Undo')} onPress={onUndo} />
      </Column>
      <IconButton
        icon={X}
        color="textOnDark"
        accessibilityLabel={t('Dismiss')}
        onPress={onDismiss}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingVertical: spacing.sm,
    paddingStart: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceDark,
  },
});
