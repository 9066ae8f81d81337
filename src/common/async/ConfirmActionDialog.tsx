import type { ComponentProps, ReactNode } from 'react';

import { ConfirmDialog } from '../../ui/ConfirmDialog';
import type { AsyncAction } from './useAsyncAction';

interface ConfirmActionDialogProps extends Omit<
  ComponentProps<typeof ConfirmDialog>,
  'onConfirm' | 'isPending' | 'errorMessage'
> {
  action: AsyncAction;
}

/** A dialog whose confirm button runs `action`. A failure shows above the button. */
export function ConfirmActionDialog({
  action,
  ...dialogProps
}: ConfirmActionDialogProps): ReactNode {
  return (
    <ConfirmDialog
      {...dialogProps}
      onConfirm={action.runAction}
      isPending={action.isPending}
      errorMessage={action.errorMessage}
    />
  );
}
