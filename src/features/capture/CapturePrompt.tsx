import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../ui/IconButton';
import { ErrorNotice } from '../../ui/Notice';
import { Column, Row } from '../../ui/Stacks';
import { borderWidths, colors, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { CameraText } from './CameraText';

interface CapturePromptProps {
  message: string;
  actionLabel: string;
  dismissLabel: string;
  errorMessage: string | null;
  onAction: () => void;
  onDismiss: () => void;
}

/** A one-line offer above the camera's controls. The shutter works without an answer to it. */
export function CapturePrompt({
  message,
  actionLabel,
  dismissLabel,
  errorMessage,
  onAction,
  onDismiss,
}: CapturePromptProps): ReactNode {
  return (
    <>
      <ErrorNotice message={errorMessage} />
      <Row gap="xs" style={styles.prompt}>
        <Column isFlexible>
          <CameraText variant="caption">{message}</CameraText>
        </Column>
        <Touchable accessibilityLabel={actionLabel} onPress={onAction}>
          <Column style={styles.action}>
            <CameraText>{actionLabel}</CameraText>
          </Column>
        </Touchable>
        <IconButton
          icon={X}
          color="textOnDark"
          accessibilityLabel={dismissLabel}
          onPress={onDismiss}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingStart: spacing.md, backgroundColor: colors.scrim },
  action: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: borderWidths.thick,
    borderColor: colors.textOnDark,
    borderRadius: radii.md,
  },
});
