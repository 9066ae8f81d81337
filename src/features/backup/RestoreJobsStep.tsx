import { noop } from 'es-toolkit';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';
import { ActionScreen } from '../../common/async/ActionScreen';
import { useAsyncAction } from '../../common/async/useAsyncAction';
import type { RestoreReport } from '../../domain/backup/restoreReport';
import type { BackupMonitor } from '../../storage/backup/BackupMonitor';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSession } from '../../store/sessionSlice';
import { useTranslator } from '../../ui/LocaleContext';
import { applyBackup, listDefaultJobIds, type RestorableBackup } from './applyBackup';
import { BackupJobList } from './BackupJobList';
import { LockedDataDialog } from './LockedDataDialog';
import {
  checkBackupForLockedData,
  deleteLockedData,
  type LockedDataCheck,
} from './lockedDataThunks';
import { ProgressScreen } from './ProgressScreen';
import { useBackupMonitor } from './useBackupMonitor';

interface RestoreJobsStepProps {
  backup: RestorableBackup;
  onRestored: (report: RestoreReport) => void;
}

export function RestoreJobsStep({ backup, onRestored }: RestoreJobsStepProps): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const title = t('Restore a backup');
  const isKeyMissing = useAppSelector(selectSession).status === 'keyMissing';
  const [jobIds, setJobIds] = useState<ReadonlySet<string>>(() => listDefaultJobIds(backup));
  const [lockedDataCheck, setLockedDataCheck] = useState<LockedDataCheck | null>(null);
  const { stage, fraction, runTask, cancelTask } = useBackupMonitor();
  const task = useAsyncAction(
    runTask,
    t('The restore did not finish. Try again to carry on where it stopped.'),
  );
  // Leaving would delete the picker's copies under the restore, and show no report.
  usePreventRemove(stage !== null, noop);

  async function checkBackup(monitor: BackupMonitor): Promise<void> {
    setLockedDataCheck(await dispatch(checkBackupForLockedData(backup, jobIds, monitor)));
  }

  async function restoreJobs(monitor: BackupMonitor): Promise<void> {
    setLockedDataCheck(null);
    if (isKeyMissing) await dispatch(deleteLockedData());
    onRestored(await dispatch(applyBackup(backup, jobIds, monitor)));
  }

  if (stage) {
    return <ProgressScreen title={title} stage={stage} fraction={fraction} onCancel={cancelTask} />;
  }
  return (
    <ActionScreen
      title={title}
      isScrollable={false}
      actionLabel={t(
        '{count, plural, =0 {Restore without jobs} one {Restore # job} other {Restore # jobs}}',
        { count: jobIds.size },
      )}
      action={{
        ...task,
        runAction: () => task.runAction(isKeyMissing ? checkBackup : restoreJobs),
      }}
    >
      <BackupJobList backup={backup} selectedIds={jobIds} onChange={setJobIds} />
      {lockedDataCheck && (
        <LockedDataDialog
          backup={backup}
          check={lockedDataCheck}
          onConfirm={() => task.runAction(restoreJobs)}
          onCancel={() => setLockedDataCheck(null)}
        />
      )}
    </ActionScreen>
  );
}
