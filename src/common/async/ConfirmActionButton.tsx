import { type ReactNode, useState } from 'react';
import { Button } from '../../ui/Button';
import { ConfirmActionDialog } from './ConfirmActionDialog';
import { useAsyncAction } from './useAsyncAction';

interface ConfirmActionButtonProps {
  label: string;
  /** The dialog's question. */
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => Promise<unknown>;
}

/** A button that runs `onConfirm` after a confirmation dialog, which also shows a failure. */
export function ConfirmActionButton({
  label,
  onConfirm,
  ...dialogProps
}: ConfirmActionButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const action = useAsyncAction(async () => {
    await onConfirm();
    setIsConfirming(false);
  });

  return (
    <>
      <Button label={label} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmActionDialog
          {...dialogProps}
          action={action}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
