import type { ReactNode } from 'react';
import { object, string } from 'yup';

import { useAppDispatch } from '../../store/hooks';
import { deleteAllData } from '../../store/launchThunks';
import { ConfirmActionDialog } from '../async/ConfirmActionDialog';
import { useAsyncAction } from '../async/useAsyncAction';
import { FormTextField } from '../forms/FormFields';
import { useSchemaForm } from '../forms/useSchemaForm';

const confirmationSchema = object({
  confirmation: string()
    .trim()
    .defined()
    .matches(/^delete$/i, 'Type the word DELETE to go on.'),
});

export function DeleteAllDataDialog({ onCancel }: { onCancel: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const form = useSchemaForm(confirmationSchema, { confirmation: '' });
  const deletion = useAsyncAction(
    form.handleSubmit(() => dispatch(deleteAllData())),
    'Nothing was deleted. Restart the phone, then try again.',
  );
  return (
    <ConfirmActionDialog
      title="Delete all data?"
      message="This erases every job, photo, signature and certificate on this phone, with your business details and keys. Only a backup file can bring them back."
      confirmLabel="Delete everything"
      action={deletion}
      onCancel={onCancel}
    >
      <FormTextField
        control={form.control}
        name="confirmation"
        label="Type DELETE to confirm"
        content="code"
        isLast
      />
    </ConfirmActionDialog>
  );
}
