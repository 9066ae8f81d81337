import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { ErrorNotice } from '../../../ui/Notice';
import { Column, Row } from '../../../ui/Stacks';
import { borderWidths, colors, radii, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { CameraText } from './CameraText';

interface CapturePromptProps {
  message: string;
  isWarning?: boolean;
  action?: { label: string; onPress: () => void };
  dismissLabel: string;
  errorMessage?: string | null;
  onDismiss: () => void;
}

/** A short offer or warning above the picture. The shutter works without an answer to it. */
export function CapturePrompt({
  message,
  isWarning = false,
  action,
  dismissLabel,
  errorMessage = null,
  onDismiss,
}: CapturePromptProps): ReactNode {
  return (
    <>
      <ErrorNotice message={errorMessage} />
      <Row gap="xs" style={styles.prompt}>
        {isWarning && <Icon icon={TriangleAlert} color="dangerOnDark" size="iconSmall" />}
        <Column isFlexible>
          <CameraText variant="caption" color={isWarning ? 'dangerOnDark' : 'textOnDark'}>
            {message}
          </CameraText>
        </Column>
        {action && (
          <Touchable accessibilityLabel={action.label} onPress={action.onPress}>
            <Column style={styles.action}>
              <CameraText>{action.label}</CameraText>
            </Column>
          </Touchable>
        )}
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
