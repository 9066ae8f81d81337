import { type ReactNode, useEffect, useState } from 'react';
import type { RestoreReport } from '../../domain/backup/restoreReport';
import { useServices } from '../../services/ServicesContext';
import type { RestorableBackup } from './applyBackup';
import { OpenBackupStep } from './OpenBackupStep';
import { PickBackupStep } from './PickBackupStep';
import { RestoreJobsStep } from './RestoreJobsStep';
import { RestoreReportStep } from './RestoreReportStep';
import { deletePickedCopies, type PickedBackup } from './restoreThunks';

export function RestoreScreen(): ReactNode {
  const services = useServices();
  const [pickedBackup, setPickedBackup] = useState<PickedBackup | null>(null);
  const [backup, setBackup] = useState<RestorableBackup | null>(null);
  const [report, setReport] = useState<RestoreReport | null>(null);
  useEffect(() => {
    if (pickedBackup) return () => void deletePickedCopies(services, pickedBackup);
  }, [services, pickedBackup]);

  function resetSteps(finalReport: RestoreReport | null): void {
    setPickedBackup(null);
    setBackup(null);
    setReport(finalReport);
  }

  if (report) return <RestoreReportStep report={report} onRestoreMore={() => resetSteps(null)} />;
  if (backup) return <RestoreJobsStep backup={backup} onRestored={resetSteps} />;
  if (!pickedBackup) return <PickBackupStep onPicked={setPickedBackup} />;
  return (
    <OpenBackupStep
      pickedBackup={pickedBackup}
      onOpened={setBackup}
      onPickAgain={() => resetSteps(null)}
    />
  );
}
