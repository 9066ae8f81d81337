import type { ReactNode } from 'react';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { useTranslator } from './LocaleContext';
import { ErrorNotice } from './Notice';
import { Text } from './Text';

interface ConfirmDialogProps {
  title: string;
  /** Says what will be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  isPending?: boolean;
  errorMessage?: string | null;
  /** Fields or alternatives, shown above the two buttons. */
  children?: ReactNode;
}

/** Asks before a destructive action. It is open while mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  isPending = false,
  errorMessage = null,
  children,
}: ConfirmDialogProps): ReactNode {
  const t = useTranslator();
  return (
    <Dialog title={title} onClose={onCancel}>
      <Text>{message}</Text>
      {children}
      <ErrorNotice message={errorMessage} />
      <Button variant="danger" label={confirmLabel} isPending={isPending} onPress={onConfirm} />
      <Button
        variant="tertiary"
        label={cancelLabel ?? t('Cancel')}
        isDisabled={isPending}
        onPress={onCancel}
      />
    </Dialog>
  );
}
