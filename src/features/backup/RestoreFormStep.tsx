import { noop } from 'es-toolkit';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { object, string } from 'yup';

import { ActionScreen } from '../../common/async/ActionScreen';
import { useAsyncAction } from '../../common/async/useAsyncAction';
import { useSchemaForm } from '../../common/forms/useSchemaForm';
import type { RestoreReport } from '../../domain/backup/restoreReport';
import { useAppDispatch } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { PassphraseField } from './PassphraseField';
import { ProgressScreen } from './ProgressScreen';
import { restoreBackup } from './restoreThunks';
import { useBackupMonitor } from './useBackupMonitor';

const TITLE = 'Restore a backup';
const FAILURE_MESSAGE =
  'The restore did not finish. Check that the phone has free storage, then try again.';

const restoreSchema = object({ passphrase: string().required('Enter the passphrase.') });

interface RestoreFormStepProps {
  uri: string;
  onRestored: (report: RestoreReport) => void;
  onChangeFile: () => void;
}

export function RestoreFormStep({
  uri,
  onRestored,
  onChangeFile,
}: RestoreFormStepProps): ReactNode {
  const dispatch = useAppDispatch();
  const { control, handleSubmit } = useSchemaForm(restoreSchema, { passphrase: '' });
  const { stage, fraction, runTask, cancelTask } = useBackupMonitor();
  const restore = useAsyncAction(
    handleSubmit(({ passphrase }) =>
      runTask((monitor) => dispatch(restoreBackup(uri, passphrase, monitor)).then(onRestored)),
    ),
    FAILURE_MESSAGE,
  );
  // Leaving would stop the restore with only some of its jobs, and without a report.
  usePreventRemove(stage !== null, noop);

  if (stage) {
    return <ProgressScreen title={TITLE} stage={stage} fraction={fraction} onCancel={cancelTask} />;
  }
  return (
    <ActionScreen title={TITLE} actionLabel="Restore" action={restore}>
      <Text>Enter the passphrase that you chose when you made this backup.</Text>
      <PassphraseField control={control} name="passphrase" label="Passphrase" isLast />
      <Button variant="tertiary" label="Choose another file" onPress={onChangeFile} />
    </ActionScreen>
  );
}
