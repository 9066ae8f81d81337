import type { ReactNode } from 'react';
import { ActionScreen } from '../../common/async/ActionScreen';
import { useAsyncAction } from '../../common/async/useAsyncAction';
import { useSchemaForm } from '../../common/forms/useSchemaForm';
import { derivePassphraseKey } from '../../crypto/passphraseKey';
import { useServices } from '../../services/ServicesContext';
import type { KeyDeriver } from '../../storage/backup/openPart';
import { useAppDispatch } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { useTranslator } from '../../ui/LocaleContext';
import { Text } from '../../ui/Text';
import type { RestorableBackup } from './applyBackup';
import { PassphraseField } from './PassphraseField';
import { existingPassphraseSchema } from './passphraseSchemas';
import { ProgressScreen } from './ProgressScreen';
import { openPickedBackup, type PickedBackup } from './restoreThunks';
import { useBackupMonitor } from './useBackupMonitor';

interface OpenBackupStepProps {
  pickedBackup: PickedBackup;
  onOpened: (backup: RestorableBackup) => void;
  onPickAgain: () => void;
}

export function OpenBackupStep({
  pickedBackup,
  onOpened,
  onPickAgain,
}: OpenBackupStepProps): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const services = useServices();
  const title = t('Restore a backup');
  const { control, handleSubmit } = useSchemaForm(existingPassphraseSchema, { passphrase: '' });
  const { stage, fraction, runTask, cancelTask } = useBackupMonitor();
  const opening = useAsyncAction(
    handleSubmit(({ passphrase }) => {
      const deriveKey: KeyDeriver = (kdf) => derivePassphraseKey(services, passphrase, kdf);
      return runTask((monitor) =>
        dispatch(openPickedBackup(pickedBackup, deriveKey, monitor)).then(onOpened),
      );
    }),
    t('The backup could not be opened. Try again.'),
  );

  if (stage) {
    return <ProgressScreen title={title} stage={stage} fraction={fraction} onCancel={cancelTask} />;
  }
  return (
    <ActionScreen title={title} actionLabel={t('Open backup')} action={opening}>
      <Text>{t('Enter the passphrase that was chosen for this backup.')}</Text>
      <PassphraseField control={control} name="passphrase" label={t('Passphrase')} isLast />
      <Button variant="tertiary" label={t('Choose another backup')} onPress={onPickAgain} />
    </ActionScreen>
  );
}
