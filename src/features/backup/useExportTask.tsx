import { type ReactNode, useState } from 'react';
import type { BackupReport } from '../../domain/backup/backupReport';
import type { BackupMonitor } from '../../storage/backup/BackupMonitor';
import type { PartSharer } from './backupThunks';
import { ProgressScreen } from './ProgressScreen';
import { SharePartStep } from './SharePartStep';
import { useBackupMonitor } from './useBackupMonitor';
import { usePartSharing } from './usePartSharing';

/** Runs a backup or a transfer. It resolves null when the user cancels a system prompt. */
export type ExportTask = (
  sharePart: PartSharer,
  monitor: BackupMonitor,
) => Promise<BackupReport | null>;

interface ExportProgress {
  runExport: (task: ExportTask) => Promise<void>;
  /** Replaces the screen while a task runs. */
  progressScreen: ReactNode;
  report: BackupReport | null;
}

export function useExportTask(title: string): ExportProgress {
  const { stage, fraction, runTask, cancelTask } = useBackupMonitor();
  const { sharedPart, createSharer } = usePartSharing();
  const [report, setReport] = useState<BackupReport | null>(null);

  function runExport(task: ExportTask): Promise<void> {
    return runTask(async (monitor) => setReport(await task(createSharer(monitor.signal), monitor)));
  }

  const progressScreen = sharedPart ? (
    <SharePartStep title={title} part={sharedPart} onCancel={cancelTask} />
  ) : (
    stage && (
      <ProgressScreen title={title} stage={stage} fraction={fraction} onCancel={cancelTask} />
    )
  );
  return { runExport, progressScreen, report };
}
