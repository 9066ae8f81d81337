import type { ReactNode } from 'react';
import { object, type ObjectSchema, string } from 'yup';

import { translateMessage } from '../../domain/text/appTranslation';
import { useAppDispatch } from '../../store/hooks';
import { deleteAllData } from '../../store/launchThunks';
import { confirmOwner } from '../../store/lockThunks';
import { useTranslator } from '../../ui/LocaleContext';
import { ConfirmActionDialog } from '../async/ConfirmActionDialog';
import { useAsyncAction } from '../async/useAsyncAction';
import { FormTextField } from '../forms/FormFields';
import { useSchemaForm } from '../forms/useSchemaForm';

function createConfirmationSchema(word: string): ObjectSchema<{ confirmation: string }> {
  const message = translateMessage('Type the word {word} to go on.', { word });
  return object({ confirmation: string().trim().uppercase().defined().oneOf([word], message) });
}

export function DeleteAllDataDialog({ onCancel }: { onCancel: () => void }): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const word = t('[confirmation word] DELETE').toUpperCase();
  const form = useSchemaForm(createConfirmationSchema(word), { confirmation: '' });
  const deletion = useAsyncAction(
    form.handleSubmit(async () => {
      if (await dispatch(confirmOwner(t('Delete all data')))) await dispatch(deleteAllData());
    }),
    t('Nothing was deleted. Restart the phone, then try again.'),
  );
  return (
    <ConfirmActionDialog
      title={t('Delete all data?')}
      message={t(
        'This erases every job, photo, signature and certificate on this phone, with your business details and keys. Only a backup can bring them back.',
      )}
      confirmLabel={t('Delete everything')}
      action={deletion}
      onCancel={onCancel}
    >
      <FormTextField
        control={form.control}
        name="confirmation"
        label={t('Type {word} to confirm', { word })}
        content="code"
        isLast
      />
    </ConfirmActionDialog>
  );
}
