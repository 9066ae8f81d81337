import { type ReactNode, useState } from 'react';
import { type AsyncAction, useAsyncAction } from '../../common/async/useAsyncAction';
import { useBackupStatus } from '../../common/backup/useBackupStatus';
import { navigateBack } from '../../common/navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { LoadingState } from '../../ui/LoadingState';
import { useTranslator } from '../../ui/LocaleContext';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { BackupOverview } from './BackupOverview';
import { runBackup } from './backupThunks';
import { ExportReportStep } from './ExportReportStep';
import { NewSetStep } from './NewSetStep';
import { useExportTask } from './useExportTask';

interface StartStepProps {
  backup: AsyncAction;
  onDestinationChanged: () => void;
}

/** It loads the status when it mounts, so it is current again after a stopped or failed backup. */
function StartStep({ backup, onDestinationChanged }: StartStepProps): ReactNode {
  const t = useTranslator();
  const { status, retryLoad } = useBackupStatus();
  const [isReplacingSet, setIsReplacingSet] = useState(false);
  if (!status) {
    return (
      <Screen header={<Header title={t('Back up')} onBack={navigateBack} />}>
        {retryLoad ? (
          <Notice tone="danger" message={t('The backup status could not be read.')}>
            <Button label={t('Try again')} onPress={retryLoad} />
          </Notice>
        ) : (
          <LoadingState message={t('Opening…')} />
        )}
      </Screen>
    );
  }
  if (!status.backupSet || isReplacingSet) {
    return <NewSetStep isReplacing={isReplacingSet} onStarted={backup.runAction} />;
  }
  return (
    <BackupOverview
      status={status}
      backupSet={status.backupSet}
      backup={backup}
      onDestinationChanged={onDestinationChanged}
      onReplaceSet={() => setIsReplacingSet(true)}
    />
  );
}

export function BackupScreen(): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const [destinationChangeCount, setDestinationChangeCount] = useState(0);
  const { runExport, progressScreen, report } = useExportTask(t('Back up'));
  const backup = useAsyncAction(
    () => runExport((sharePart, monitor) => dispatch(runBackup(sharePart, monitor))),
    t('The backup did not finish. Try again to carry on where it stopped.'),
  );

  if (report) {
    const result = {
      title: report.partCount > 0 ? t('Backup saved') : t('Nothing new to back up'),
      message: t('Keep every backup file: each one holds only what was new.'),
    };
    return <ExportReportStep title={t('Back up')} result={result} report={report} />;
  }
  return (
    progressScreen ?? (
      <StartStep
        key={destinationChangeCount}
        backup={backup}
        onDestinationChanged={() => setDestinationChangeCount(destinationChangeCount + 1)}
      />
    )
  );
}
