import { type ReactNode, useState } from 'react';
import { ActionScreen } from '../../common/async/ActionScreen';
import { useAsyncAction } from '../../common/async/useAsyncAction';
import { useSchemaForm } from '../../common/forms/useSchemaForm';
import { useDiscardGuard } from '../../common/navigation/useDiscardGuard';
import { createPassphraseKey } from '../../crypto/passphraseKey';
import type { BackupDestination } from '../../domain/backup/backupSet';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { confirmOwner } from '../../store/lockThunks';
import { useTranslator } from '../../ui/LocaleContext';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { pickDestination, startBackupSet } from './backupThunks';
import { DestinationOptions } from './DestinationOptions';
import { NewPassphraseFields } from './NewPassphraseFields';
import { newPassphraseSchema } from './passphraseSchemas';

interface NewSetStepProps {
  /** Whether a current set will be replaced. */
  isReplacing: boolean;
  onStarted: () => void;
}

export function NewSetStep({ isReplacing, onStarted }: NewSetStepProps): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const services = useServices();
  const [destinationType, setDestinationType] = useState<BackupDestination['type']>('directory');
  const form = useSchemaForm(newPassphraseSchema, { passphrase: '', confirmation: '' });
  const { discardDialog } = useDiscardGuard(
    form.formState.isDirty,
    t('No backup has been made yet.'),
  );
  const start = useAsyncAction(
    form.handleSubmit(async ({ passphrase }) => {
      if (!(await dispatch(confirmOwner(t('Start a backup of your jobs and key'))))) return;
      const destination = await pickDestination(services.filePicker, destinationType);
      if (!destination) return;
      await dispatch(startBackupSet(await createPassphraseKey(services, passphrase), destination));
      onStarted();
    }),
    t('The backup could not be started. Try again.'),
  );

  return (
    <ActionScreen title={t('Back up')} actionLabel={t('Start backup')} action={start}>
      <Notice
        tone="warning"
        title={t('Write your passphrase down')}
        message={t(
          'It locks your jobs and your signing key. You need it to restore, and nobody can recover it.',
        )}
      />
      {isReplacing && (
        <Text>
          {t(
            'Everything on this phone is copied again. Keep your earlier files: they open with their own passphrase, and only they have the jobs that you deleted.',
          )}
        </Text>
      )}
      <NewPassphraseFields control={form.control} />
      <Section title={t('Save to')} gap="md">
        <DestinationOptions value={destinationType} onChange={setDestinationType} />
      </Section>
      {discardDialog}
    </ActionScreen>
  );
}
