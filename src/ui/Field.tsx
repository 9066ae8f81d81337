import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Column, Row } from './Stacks';
import { Text } from './Text';
import { borderWidths, colors, radii, sizes, spacing } from './theme';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  hint?: string;
  errorMessage?: string;
}

export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <Row accessible role="alert" gap="xs">
      <Icon icon={CircleAlert} color="danger" size="iconSmall" />
      <Text variant="captionStrong" color="danger">
        {message}
      </Text>
    </Row>
  );
}

/** The label above an input, and the hint or error below it. */
export function Field({
  label,
  hint,
  errorMessage,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="captionStrong">{label}</Text>
      {children}
      {!!errorMessage && <FieldError message={errorMessage} />}
      {!errorMessage && !!hint && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: sizes.touchTarget + spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: borderWidths.thick,
    borderColor: colors.outline,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.danger },
});
