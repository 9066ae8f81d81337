import type { ReactNode } from 'react';
import { useAsyncAction } from '../../common/async/useAsyncAction';
import { useSchemaForm } from '../../common/forms/useSchemaForm';
import { useAppDispatch } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { useTranslator } from '../../ui/LocaleContext';
import { ErrorNotice } from '../../ui/Notice';
import { checkPassphrase } from './backupThunks';
import { PassphraseField } from './PassphraseField';
import { existingPassphraseSchema } from './passphraseSchemas';

interface PassphraseCheckDialogProps {
  onConfirmed: () => void;
  onForgotten: () => void;
  onCancel: () => void;
}

export function PassphraseCheckDialog({
  onConfirmed,
  onForgotten,
  onCancel,
}: PassphraseCheckDialogProps): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const form = useSchemaForm(existingPassphraseSchema, { passphrase: '' });
  const check = useAsyncAction(
    form.handleSubmit(async ({ passphrase }) => {
      if (await dispatch(checkPassphrase(passphrase))) onConfirmed();
      else {
        form.setError('passphrase', { message: t('That is not the passphrase of this backup.') });
      }
    }),
    t('The passphrase could not be checked. Try again.'),
  );
  return (
    <Dialog title={t('Check your passphrase')} onClose={onCancel}>
      <PassphraseField control={form.control} name="passphrase" label={t('Passphrase')} isLast />
      <ErrorNotice message={check.errorMessage} />
      <Button
        variant="primary"
        label={t('[verb] Check')}
        isPending={check.isPending}
        onPress={check.runAction}
      />
      <Button label={t('I forgot it')} onPress={onForgotten} />
      <Button variant="tertiary" label={t('Cancel')} onPress={onCancel} />
    </Dialog>
  );
}
