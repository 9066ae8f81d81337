import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { ActionScreen } from '../../common/async/ActionScreen';
import { useAsyncAction } from '../../common/async/useAsyncAction';
import { useLastBackupDate } from '../../common/backup/useLastBackupDate';
import { useSchemaForm } from '../../common/forms/useSchemaForm';
import { useDiscardGuard } from '../../common/navigation/useDiscardGuard';
import { MIN_PASSPHRASE_LENGTH } from '../../domain/backup/passphrase';
import { useServices } from '../../services/ServicesContext';
import { getToday } from '../../services/systemClock';
import { useAppDispatch } from '../../store/hooks';
import { Notice } from '../../ui/Notice';
import { type BackupInput, backupSchema } from './backupSchema';
import { BackupScopeFields } from './BackupScopeFields';
import { type ExportedBackup, prepareBackup } from './backupThunks';
import { PassphraseField } from './PassphraseField';
import { ProgressScreen } from './ProgressScreen';
import { useBackupMonitor } from './useBackupMonitor';

const FAILURE_MESSAGE =
  'The backup could not be made. Check that the phone has free storage, then try again.';

function useDefaultInput(): BackupInput {
  const toDate = getToday(useServices().clock);
  const fromDate = useLastBackupDate() ?? toDate;
  return { scope: 'all', fromDate, toDate, passphrase: '', confirmation: '' };
}

interface BackupFormStepProps {
  onExported: (backup: ExportedBackup) => void;
}

export function BackupFormStep({ onExported }: BackupFormStepProps): ReactNode {
  const dispatch = useAppDispatch();
  const { control, handleSubmit } = useSchemaForm(backupSchema, useDefaultInput());
  const { isDirty } = useFormState({ control });
  const { discardDialog } = useDiscardGuard(isDirty, 'No backup has been made yet.');
  const { stage, fraction, runTask, cancelTask } = useBackupMonitor();
  const creation = useAsyncAction(
    handleSubmit(({ scope, fromDate, toDate, passphrase }) => {
      const request = { passphrase, range: scope === 'range' ? { fromDate, toDate } : null };
      return runTask((monitor) => dispatch(prepareBackup(request, monitor)).then(onExported));
    }),
    FAILURE_MESSAGE,
  );

  if (stage) {
    return (
      <ProgressScreen title="Back up" stage={stage} fraction={fraction} onCancel={cancelTask}>
        {discardDialog}
      </ProgressScreen>
    );
  }
  return (
    <ActionScreen title="Back up" actionLabel="Make backup" action={creation}>
      <Notice
        tone="warning"
        title="This file is for you alone"
        message="It holds your jobs and your signing key. A forgotten passphrase cannot be recovered, so write it down."
      />
      <BackupScopeFields control={control} />
      <PassphraseField
        control={control}
        name="passphrase"
        label="Passphrase"
        hint={`At least ${MIN_PASSPHRASE_LENGTH} characters. Try four words.`}
      />
      <PassphraseField control={control} name="confirmation" label="Passphrase again" isLast />
      {discardDialog}
    </ActionScreen>
  );
}
